import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { BrandGradient } from "@/components/brand-gradient";
import { RADII } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

/** The share of the thread's width that a bubble's container may take. */
export const MAX_BUBBLE_WIDTH = "78%";

export const TAIL_RADIUS = 6;

/** Text in a learner's bubble takes the color `textOnFill`. */
export function Bubble({ isLearner, style, ...viewProps }: ViewProps & { isLearner: boolean }): ReactElement {
  const { colors } = useTheme();
  if (isLearner) {
    return <BrandGradient {...viewProps} style={[styles.bubble, styles.learner, style]} />;
  }
  const surface = { backgroundColor: colors.cardBackground, borderColor: colors.borderDefault };
  return <View {...viewProps} style={[styles.bubble, styles.character, surface, style]} />;
}

const styles = StyleSheet.create({
  bubble: { maxWidth: "100%", borderRadius: RADII.card, paddingHorizontal: 16, paddingVertical: 10, gap: 2 },
  learner: { alignSelf: "flex-end", borderBottomRightRadius: TAIL_RADIUS },
  character: { alignSelf: "flex-start", borderBottomLeftRadius: TAIL_RADIUS, borderWidth: 1 },
});
