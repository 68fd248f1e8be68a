import type { ReactElement, ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import Animated, { interpolate, useAnimatedStyle, useSharedValue } from "react-native-reanimated";

import { MOTION } from "@/constants/theme";
import { playHaptic } from "@/lib/haptics";
import { animateTo } from "@/lib/motion";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_OPACITY = 0.8;

export type TouchableProps = Omit<PressableProps, "style" | "children" | "onPress" | "onPressIn" | "onPressOut"> & {
  onPress(): void;
  /** 1 keeps a full-width row in place and only dims it. */
  pressedScale?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** The base of everything that can be tapped: it shrinks and dims while pressed, and plays a light haptic. */
export function Touchable({
  onPress,
  pressedScale = MOTION.pressScale,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pressProgress.get(), [0, 1], [1, PRESSED_OPACITY]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, pressedScale]) }],
  }));

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPress={() => {
        playHaptic("light");
        onPress();
      }}
      onPressIn={() => pressProgress.set(animateTo(1, MOTION.pressMs))}
      onPressOut={() => pressProgress.set(animateTo(0, MOTION.pressMs))}
      style={[style, pressStyle]}
    />
  );
}
