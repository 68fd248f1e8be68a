import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { type DerivedValue, useAnimatedStyle, useDerivedValue } from "react-native-reanimated";

import type { ColorToken } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import { animateTo } from "@/lib/motion";

const SMOOTHING_MS = 100;
const BAR_HEIGHT = 24;
const MIN_BAR_SCALE = 0.15;

/** Each bar's share of the full height at the highest level. */
const BAR_WEIGHTS = {
  short: [0.4, 0.75, 1, 0.6, 0.35],
  long: [0.25, 0.4, 0.6, 0.45, 0.8, 1, 0.65, 0.9, 0.5, 0.75, 1, 0.6, 0.4, 0.55, 0.3, 0.2],
};

type BarProps = { level: DerivedValue<number>; weight: number; backgroundColor: string };

function Bar({ level, weight, backgroundColor }: BarProps): ReactElement {
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: MIN_BAR_SCALE + (1 - MIN_BAR_SCALE) * weight * level.get() }],
  }));
  return <Animated.View style={[styles.bar, { backgroundColor }, scaleStyle]} />;
}

type LevelBarsProps = {
  /** From 0 to 1. It moves the bars without a re-render. */
  level: DerivedValue<number>;
  length: keyof typeof BAR_WEIGHTS;
  color: ColorToken;
};

/** Decorative bars that follow the current level of a voice. */
export function LevelBars({ level, length, color }: LevelBarsProps): ReactElement {
  const { colors } = useTheme();
  const smoothedLevel = useDerivedValue(() => animateTo(level.get(), SMOOTHING_MS));
  return (
    <View aria-hidden style={styles.bars}>
      {BAR_WEIGHTS[length].map((weight, index) => (
        <Bar key={index} level={smoothedLevel} weight={weight} backgroundColor={colors[color]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: "row", gap: 3 },
  bar: { width: 3, height: BAR_HEIGHT, borderRadius: 2 },
});
