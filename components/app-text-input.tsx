import type { ComponentPropsWithRef, ReactElement } from "react";
import { StyleSheet, TextInput } from "react-native";

import { FONT_FAMILIES, MAX_FONT_SCALE } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

export type AppTextInputProps = ComponentPropsWithRef<typeof TextInput>;

/** A `TextInput` with the theme's font and colors, and no frame. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.brandPrimary}
      keyboardAppearance={isDark ? "dark" : "light"}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...inputProps}
      style={[styles.input, { color: colors.textPrimary }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: FONT_FAMILIES.regular, fontSize: 16 },
});
