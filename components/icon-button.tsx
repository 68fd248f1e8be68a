import type { ReactElement } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { type ColorToken, MIN_TOUCH_SIZE, RADII, type Tone, TONES } from "@/constants/theme";
import { useTheme, useTint } from "@/hooks/use-theme";

import { BrandGradient } from "./brand-gradient";
import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

export type IconButtonProps = {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress(): void;
  /** `raised` is opaque, for use over art. */
  variant?: "plain" | "tinted" | "raised" | "gradient";
  tone?: Tone;
  size?: number;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

function getIconColor(variant: IconButtonProps["variant"], tone: Tone | undefined): ColorToken {
  if (variant === "gradient") {
    return "textOnFill";
  }
  return tone || variant === "tinted" ? TONES[tone ?? "brand"].text : "textPrimary";
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  tone,
  size = MIN_TOUCH_SIZE,
  isBusy = false,
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const tint = useTint(tone ?? "brand");
  const iconColor = getIconColor(variant, tone);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        { width: size, height: size },
        variant === "tinted" && { backgroundColor: tint.track },
        variant === "raised" && { backgroundColor: colors.controlBackground },
        style,
      ]}
    >
      {variant === "gradient" && <BrandGradient style={[StyleSheet.absoluteFill, isDisabled && styles.disabled]} />}
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[iconColor]} />
      ) : (
        <Icon name={icon} size={Math.round(size * 0.53)} color={iconColor} style={isDisabled && styles.disabled} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADII.round, alignItems: "center", justifyContent: "center", overflow: "hidden" },
  disabled: { opacity: 0.4 },
});
