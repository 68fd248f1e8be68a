import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { interpolateColor, useAnimatedStyle, useDerivedValue } from "react-native-reanimated";

import { MIN_TOUCH_SIZE, PALETTE, RADII } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import { applyOpacity } from "@/lib/colors";
import { animateTo } from "@/lib/motion";

import { Touchable } from "./touchable";

const THUMB_SIZE = 24;
const THUMB_TRAVEL_DISTANCE = 20;
const TRACK_PADDING = 3;
const SLIDE_MS = 180;

type ToggleProps = {
  /** The accessible name. */
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
  isDisabled?: boolean;
};

/** A switch in the brand's colors, with a full-sized touch target. */
export function Toggle({ label, isOn, onChange, isDisabled = false }: ToggleProps): ReactElement {
  const { colors } = useTheme();
  const trackColors = [applyOpacity(colors.textSecondary, 0.72), colors.brandPrimary];
  const progress = useDerivedValue(() => animateTo(isOn ? 1 : 0, SLIDE_MS));
  const trackStyle = useAnimatedStyle(() => ({
    backgroundColor: interpolateColor(progress.get(), [0, 1], trackColors),
  }));
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: progress.get() * THUMB_TRAVEL_DISTANCE }] }));

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <Animated.View style={[styles.track, isDisabled && styles.disabled, trackStyle]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL_DISTANCE + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADII.round,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADII.round, backgroundColor: PALETTE.white },
  disabled: { opacity: 0.5 },
});
