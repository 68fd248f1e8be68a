import { useEffect, useState } from "react";
import { useAnimatedReaction, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { MOTION } from "@/constants/theme";
import { animateTo } from "@/lib/motion";

/** Returns an integer that animates to `target`. It re-renders its caller at each step, so use it in a leaf. */
export function useCountUp(target: number): number {
  const animatedValue = useSharedValue(0);
  const [displayedValue, setDisplayedValue] = useState(0);
  useEffect(() => {
    animatedValue.set(animateTo(target, MOTION.countMs));
  }, [animatedValue, target]);
  useAnimatedReaction(
    () => Math.round(animatedValue.get()),
    (value, previousValue) => {
      if (value !== previousValue) {
        scheduleOnRN(setDisplayedValue, value);
      }
    },
  );
  return displayedValue;
}
