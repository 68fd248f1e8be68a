import { Children, type ReactElement, type ReactNode } from "react";
import { Text, type TextProps } from "react-native";

import {
  type ColorToken,
  FONT_FAMILIES,
  type FontWeight,
  LIMITED_FONT_SCALE,
  MAX_FONT_SCALE,
  type TextVariant,
  TYPOGRAPHY,
} from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import { bindPunctuation } from "@/lib/bind-punctuation";

/** Large system text grows a heading only to this size, so that a word still fits on a line. */
const MAX_SCALED_FONT_SIZE = 38;

/** VoiceOver reads a control as one element and ignores the language of its text, so the control sets this too. */
export const FRENCH_LANGUAGE_TAG = "fr-FR";

export type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorToken;
  weight?: FontWeight;
  isCentered?: boolean;
  /** Keeps ? and ! on their word's line, and selects VoiceOver's French voice. Android has no such property. */
  isFrench?: boolean;
  /** Grows with the system's text size only up to `LIMITED_FONT_SCALE`. */
  isScaleLimited?: boolean;
};

function bindChildPunctuation(child: ReactNode): ReactNode {
  return typeof child === "string" ? bindPunctuation(child) : child;
}

export function AppText({
  variant = "body",
  color = "textPrimary",
  weight,
  isCentered,
  isFrench,
  isScaleLimited,
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const typography = TYPOGRAPHY[variant];
  const maxFontScale = isScaleLimited ? LIMITED_FONT_SCALE : MAX_FONT_SCALE;
  return (
    <Text
      accessibilityLanguage={isFrench ? FRENCH_LANGUAGE_TAG : undefined}
      maxFontSizeMultiplier={Math.min(maxFontScale, MAX_SCALED_FONT_SIZE / typography.fontSize)}
      {...textProps}
      style={[
        typography,
        { color: colors[color] },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isCentered && { textAlign: "center" },
        style,
      ]}
    >
      {isFrench ? Children.map(children, bindChildPunctuation) : children}
    </Text>
  );
}

/** A run inside `AppText`. It inherits every style that it does not set. */
export function TextSpan({
  color,
  weight,
  style,
  ...textProps
}: TextProps & Pick<AppTextProps, "color" | "weight">): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      {...textProps}
      style={[color && { color: colors[color] }, weight && { fontFamily: FONT_FAMILIES[weight] }, style]}
    />
  );
}
