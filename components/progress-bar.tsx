import { type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";

import { MOTION, PALETTE, RADII, type Tone, TONES } from "@/constants/theme";
import { useTheme, useTint } from "@/hooks/use-theme";
import { applyOpacity } from "@/lib/colors";
import { animateTo } from "@/lib/motion";

type ProgressBarProps = {
  label: string;
  /** From 0 to 1. */
  progress: number;
  /** The bar fills from this value and draws the part before it lighter, so that the gain stands out. */
  previousProgress?: number;
  tone?: Tone;
  height?: number;
};

export function ProgressBar({
  label,
  progress,
  previousProgress = 0,
  tone = "brand",
  height = 10,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const tint = useTint(tone);
  const displayedProgress = useSharedValue(previousProgress);
  useEffect(() => {
    displayedProgress.set(animateTo(progress, MOTION.barMs));
  }, [displayedProgress, progress]);
  const fillStyle = useAnimatedStyle(() => ({ width: `${displayedProgress.get() * 100}%` }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={[styles.track, { height, backgroundColor: tint.border }]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors[TONES[tone].base] }, fillStyle]} />
      <View style={[styles.previous, { width: `${previousProgress * 100}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADII.round, overflow: "hidden" },
  fill: { height: "100%", borderRadius: RADII.round },
  previous: { position: "absolute", height: "100%", backgroundColor: applyOpacity(PALETTE.white, 0.4) },
});
