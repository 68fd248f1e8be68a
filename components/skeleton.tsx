import { type ReactElement, useEffect } from "react";
import type { DimensionValue, StyleProp, ViewStyle } from "react-native";
import Animated, { useSharedValue } from "react-native-reanimated";

import { RADII } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import { animatePulse } from "@/lib/motion";

const PULSE_MS = 1_100;

type SkeletonProps = { height: number; width?: DimensionValue; style?: StyleProp<ViewStyle> };

/** A pulsing placeholder with the size of the content that is loading. */
export function Skeleton({ height, width, style }: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(0.7);
  useEffect(() => {
    opacity.set(animatePulse(0.3, PULSE_MS));
  }, [opacity]);
  return (
    <Animated.View
      style={[{ height, width, opacity, borderRadius: RADII.card, backgroundColor: colors.borderDefault }, style]}
    />
  );
}
