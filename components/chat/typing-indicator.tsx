import { type ReactElement, useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  Easing,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { useTheme } from "@/hooks/use-theme";

import { Bubble } from "./bubble";

const CYCLE_MS = 880;
const RISE_DISTANCE = 7;
/** The point of the cycle, from 0 to 1, at which each dot is highest. */
const PEAK_PHASES = [0.25, 0.45, 0.65];

function TypingDot({ phase, peakPhase }: { phase: SharedValue<number>; peakPhase: number }): ReactElement {
  const { colors } = useTheme();
  const riseStyle = useAnimatedStyle(() => {
    const rise = interpolate(Math.abs(phase.get() - peakPhase), [0, 0.25], [1, 0], "clamp");
    return { opacity: 0.6 + 0.4 * rise, transform: [{ translateY: -RISE_DISTANCE * rise }] };
  });
  return <Animated.View style={[styles.dot, { backgroundColor: colors.brandPrimary }, riseStyle]} />;
}

export function TypingIndicator({ characterName }: { characterName: string }): ReactElement {
  const phase = useSharedValue(0);
  useEffect(() => {
    phase.set(withRepeat(withTiming(1, { duration: CYCLE_MS, easing: Easing.linear }), -1));
  }, [phase]);
  return (
    <Bubble isLearner={false} accessible role="status" aria-label={`${characterName} is typing`} style={styles.bubble}>
      {PEAK_PHASES.map((peakPhase) => (
        <TypingDot key={peakPhase} phase={phase} peakPhase={peakPhase} />
      ))}
    </Bubble>
  );
}

const styles = StyleSheet.create({
  bubble: { flexDirection: "row", gap: 6, paddingTop: 18, paddingBottom: 14 },
  dot: { width: 9, height: 9, borderRadius: 5 },
});
