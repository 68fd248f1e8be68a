import { Easing, withTiming } from "react-native-reanimated";

/** The app's standard animation. Reanimated skips it when the system's reduced-motion setting is on. */
export function animateTo(value: number, durationMs: number): number {
  "worklet";
  return withTiming(value, { duration: durationMs, easing: Easing.out(Easing.cubic) });
}
