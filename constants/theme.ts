import type { TextStyle } from "react-native";

/** Colors that are the same in both themes. */
export const PALETTE = {
  white: "#FFFFFF",
  black: "#000000",
  indigo: "#4F46E5",
  violet: "#7C3AED",
  night: "#2E2771",
  deepNight: "#1E1B4B",
  accept: "#059669",
  destructive: "#DC2626",
  star: "#FBBF24",
  boardPaper: "#FAF7F0",
  boardFrame: "#E0A04A",
  boardPhrase: "#312E81",
  boardGloss: "#4B5563",
  boardAccent: "#9A3412",
  backdrop: "rgba(0, 0, 0, 0.45)",
};

export const BRAND_GRADIENT = ["#5B54EA", PALETTE.violet] as const;

export const LIGHT_COLORS = {
  brandPrimary: PALETTE.indigo,
  screenBackground: "#FFFFFF",
  /** The top of the gradient behind a character. */
  heroBackground: "#E7E3FF",
  cardBackground: "#F8F8FC",
  controlBackground: "#FFFFFF",
  borderDefault: "#E5E7EB",
  textPrimary: "#0F0F14",
  textSecondary: "#5F6675",
  textBrand: PALETTE.indigo,
  textOnFill: PALETTE.white,
  statusSuccess: "#10B981",
  textSuccess: "#047857",
  statusWarning: "#F59E0B",
  textWarning: "#92400E",
  statusError: "#EF4444",
  textError: "#B91C1C",
  starOutline: "#D97706",
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorToken = keyof ThemeColors;

export const DARK_COLORS: ThemeColors = {
  brandPrimary: "#6366F1",
  screenBackground: "#0F0F14",
  heroBackground: "#231F55",
  cardBackground: "#1A1A24",
  controlBackground: "#262635",
  borderDefault: "#2D2D3D",
  textPrimary: "#F0F0FF",
  textSecondary: "#9CA3AF",
  textBrand: "#A5B4FC",
  textOnFill: PALETTE.white,
  statusSuccess: "#34D399",
  textSuccess: "#34D399",
  statusWarning: "#FBBF24",
  textWarning: "#FBBF24",
  statusError: "#F87171",
  textError: "#F87171",
  starOutline: "#FBBF24",
};

/** For each tone: the color that is tinted for fills and borders, and the color of text on that fill. */
export const TONES = {
  brand: { base: "brandPrimary", text: "textBrand" },
  success: { base: "statusSuccess", text: "textSuccess" },
  warning: { base: "statusWarning", text: "textWarning" },
  error: { base: "statusError", text: "textError" },
  neutral: { base: "textSecondary", text: "textSecondary" },
} satisfies Record<string, { base: ColorToken; text: ColorToken }>;
export type Tone = keyof typeof TONES;

export const TINT_OPACITY = { fill: 0.08, track: 0.13, border: 0.25 };

/** Android selects a weight only through its own font family. */
export const FONT_FAMILIES = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semiBold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  extraBold: "Inter_800ExtraBold",
};
export type FontWeight = keyof typeof FONT_FAMILIES;

export const TYPOGRAPHY = {
  display: { fontSize: 30, lineHeight: 38, fontFamily: FONT_FAMILIES.extraBold, letterSpacing: -0.5 },
  heading: { fontSize: 24, lineHeight: 30, fontFamily: FONT_FAMILIES.extraBold, letterSpacing: -0.5 },
  title: { fontSize: 20, lineHeight: 26, fontFamily: FONT_FAMILIES.extraBold, letterSpacing: -0.3 },
  navigationTitle: { fontSize: 17, lineHeight: 22, fontFamily: FONT_FAMILIES.bold },
  cardTitle: { fontSize: 16, lineHeight: 22, fontFamily: FONT_FAMILIES.bold },
  rowLabel: { fontSize: 15, lineHeight: 20, fontFamily: FONT_FAMILIES.semiBold },
  body: { fontSize: 15, lineHeight: 22, fontFamily: FONT_FAMILIES.regular },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: FONT_FAMILIES.regular },
  sectionLabel: {
    fontSize: 12,
    lineHeight: 16,
    fontFamily: FONT_FAMILIES.bold,
    letterSpacing: 1,
    textTransform: "uppercase",
  },
  badge: { fontSize: 11, lineHeight: 14, fontFamily: FONT_FAMILIES.bold },
  frenchCall: { fontSize: 24, lineHeight: 30, fontFamily: FONT_FAMILIES.bold, letterSpacing: -0.3 },
  frenchList: { fontSize: 17, lineHeight: 24, fontFamily: FONT_FAMILIES.semiBold },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TYPOGRAPHY;

/** The system's text size is honored up to this factor. */
export const MAX_FONT_SCALE = 2;
/** The factor for text that cannot scroll or wrap: headers, pinned controls and labels beside art. */
export const LIMITED_FONT_SCALE = 1.2;

export const SCREEN_MARGIN = 16;
export const MIN_TOUCH_SIZE = 44;

export const RADII = { tile: 10, row: 14, button: 16, card: 20, sheet: 24, composer: 28, round: 999 };

export const MOTION = {
  enterMs: 280,
  enterDistance: 16,
  staggerMs: 50,
  pressMs: 100,
  pressScale: 0.96,
  barMs: 600,
  countMs: 700,
};
