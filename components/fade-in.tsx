import { type ReactElement, useEffect } from "react";
import type { ViewProps } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withDelay } from "react-native-reanimated";

import { MOTION } from "@/constants/theme";
import { animateTo } from "@/lib/motion";

type FadeInProps = ViewProps & {
  /** The position in a list whose items appear one after another. */
  index?: number;
  riseDistance?: number;
};

/** Fades its content in and raises it when it mounts. */
export function FadeIn({
  index = 0,
  riseDistance = MOTION.enterDistance,
  style,
  ...viewProps
}: FadeInProps): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withDelay(index * MOTION.staggerMs, animateTo(1, MOTION.enterMs)));
  }, [index, progress]);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * riseDistance }],
  }));
  return <Animated.View {...viewProps} style={[style, entranceStyle]} />;
}
