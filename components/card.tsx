import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { type ColorToken, RADII, type Tone } from "@/constants/theme";
import { useTheme, useTint } from "@/hooks/use-theme";

type CardProps = ViewProps & {
  tone?: Tone;
  /** Draws a bar along the left edge. */
  accentColor?: ColorToken;
};

export function Card({ tone, accentColor, style, children, ...viewProps }: CardProps): ReactElement {
  const { colors } = useTheme();
  const tint = useTint(tone ?? "neutral");
  const surface = tone
    ? { backgroundColor: tint.fill, borderColor: tint.border }
    : { backgroundColor: colors.cardBackground, borderColor: colors.borderDefault };
  return (
    <View {...viewProps} style={[styles.card, surface, style]}>
      {accentColor && <View style={[styles.accent, { backgroundColor: colors[accentColor] }]} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, borderWidth: 1, padding: 16, overflow: "hidden" },
  accent: { position: "absolute", top: 0, bottom: 0, left: 0, width: 4 },
});
