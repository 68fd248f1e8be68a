import { Children, type ReactElement, type ReactNode } from "react";
import { Text, type TextProps } from "react-native";

import {
  type ColorToken,
  FONT_FAMILIES,
  type FontWeight,
  MAX_FONT_SCALE,
  type TextVariant,
  TYPOGRAPHY,
} from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

/** Large system text grows a heading only to this size, so that a word still fits on a line. */
const MAX_SCALED_FONT_SIZE = 38;

export type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorToken;
  weight?: FontWeight;
  isCentered?: boolean;
  /** Makes a screen reader pronounce the text as French. */
  isFrench?: boolean;
};

/** French puts a space before some punctuation. Making it a no-break space keeps the mark on its word's line. */
function bindFrenchPunctuation(child: ReactNode): ReactNode {
  return typeof child === "string" ? child.replace(/ (?=[?!:;»])/g, "\u00A0").replace(/« /g, "«\u00A0") : child;
}

export function AppText({
  variant = "body",
  color = "textPrimary",
  weight,
  isCentered,
  isFrench,
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const typography = TYPOGRAPHY[variant];
  return (
    <Text
      accessibilityLanguage={isFrench ? "fr-FR" : undefined}
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / typography.fontSize)}
      {...textProps}
      style={[
        typography,
        { color: colors[color] },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isCentered && { textAlign: "center" },
        style,
      ]}
    >
      {isFrench ? Children.map(children, bindFrenchPunctuation) : children}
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
