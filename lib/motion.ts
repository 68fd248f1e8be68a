import { Easing, withRepeat, withTiming } from "react-native-reanimated";

/** The app's standard animation. Reanimated skips it when the system's reduced-motion setting is on. */
export function animateTo(value: number, durationMs: number): number {
  "worklet";
  return withTiming(value, { duration: durationMs, easing: Easing.out(Easing.cubic) });
}

/** Alternates between the current value and `value` until another animation replaces it. */
export function animatePulse(value: number, durationMs: number): number {
  return withRepeat(withTiming(value, { duration: durationMs }), -1, true);
}
