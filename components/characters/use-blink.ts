import { useEffect } from "react";
import { type SharedValue, useReducedMotion, useSharedValue } from "react-native-reanimated";

const BLINK_DURATION_MS = 120;
const MIN_INTERVAL_MS = 3_000;
const MAX_INTERVAL_MS = 6_000;

/** Returns a value that is true during each blink. */
export function useBlink(): SharedValue<boolean> {
  const isBlinking = useSharedValue(false);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isMotionReduced) {
      return undefined;
    }
    let timeout: ReturnType<typeof setTimeout>;
    function setBlinking(isClosed: boolean): void {
      const intervalMs = MIN_INTERVAL_MS + Math.random() * (MAX_INTERVAL_MS - MIN_INTERVAL_MS);
      isBlinking.set(isClosed);
      timeout = setTimeout(() => setBlinking(!isClosed), isClosed ? BLINK_DURATION_MS : intervalMs);
    }
    setBlinking(false);
    return () => clearTimeout(timeout);
  }, [isBlinking, isMotionReduced]);

  return isBlinking;
}
