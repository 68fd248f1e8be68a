import type { ReactElement } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { type ColorToken, MIN_TOUCH_SIZE, PALETTE, RADII, type ThemeColors } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import { applyOpacity } from "@/lib/colors";

import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

/** `main` is the one main action of a screen. */
type ButtonVariant = "main" | "primary" | "secondary" | "destructive" | "text";

export type ButtonProps = {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

type Appearance = { surface: ViewStyle; labelColor: ColorToken };

function getAppearance(variant: ButtonVariant, isDisabled: boolean, colors: ThemeColors): Appearance {
  if (variant === "text") {
    return {
      surface: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 12 },
      labelColor: isDisabled ? "textSecondary" : "textBrand",
    };
  }
  if (isDisabled) {
    return { surface: { backgroundColor: colors.borderDefault }, labelColor: "textSecondary" };
  }
  switch (variant) {
    case "main":
      return {
        surface: { backgroundColor: PALETTE.indigo, boxShadow: `0 4px 10px ${applyOpacity(PALETTE.indigo, 0.35)}` },
        labelColor: "textOnFill",
      };
    case "primary":
      return { surface: { backgroundColor: PALETTE.indigo }, labelColor: "textOnFill" };
    case "destructive":
      return { surface: { backgroundColor: PALETTE.destructive }, labelColor: "textOnFill" };
    case "secondary":
      return {
        surface: { backgroundColor: colors.cardBackground, borderColor: colors.borderDefault, borderWidth: 1 },
        labelColor: "textPrimary",
      };
  }
}

const LABEL_PROPS = {
  main: { variant: "navigationTitle", weight: "extraBold" },
  primary: { variant: "cardTitle" },
  secondary: { variant: "cardTitle" },
  destructive: { variant: "cardTitle" },
  text: { variant: "rowLabel" },
} as const;

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { surface, labelColor } = getAppearance(variant, isDisabled, colors);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, variant === "main" && styles.main, surface, style]}
    >
      {/* The hidden label keeps the button's width while it is busy. */}
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon && <Icon name={icon} color={labelColor === "textPrimary" ? "textBrand" : labelColor} />}
        <AppText {...LABEL_PROPS[variant]} color={labelColor} isCentered style={styles.label}>
          {label}
        </AppText>
      </View>
      {isBusy && <ActivityIndicator aria-hidden color={colors[labelColor]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    borderRadius: RADII.button,
    paddingHorizontal: 18,
    paddingVertical: 8,
    justifyContent: "center",
  },
  main: { minHeight: 56 },
  content: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 8 },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
