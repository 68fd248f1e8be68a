import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { AppText } from "@/components/app-text";
import { BrandGradient } from "@/components/brand-gradient";
import { Icon } from "@/components/icon";
import { LevelBars } from "@/components/level-bars";
import { MOTION, PALETTE, RADII } from "@/constants/theme";
import { applyOpacity } from "@/lib/colors";
import { playHaptic } from "@/lib/haptics";
import { animateTo } from "@/lib/motion";

import type { Practice } from "./use-practice";

/** Larger than the screen, so that moving the finger does not end the recording. */
const MAX_DRAG_DISTANCE = 1_000;

function getLabel({ activity, isScoring }: Practice): string {
  if (isScoring) {
    return activity === "playing_recording" ? "Playing it back…" : "Checking…";
  }
  return activity === "recording" ? "Release to finish" : "Hold to practice";
}

export function HoldButton({ practice, isCompact }: { practice: Practice; isCompact: boolean }): ReactElement {
  const { activity, isScoring, level, stopActivity } = practice;
  const isRecording = activity === "recording";
  const label = getLabel(practice);
  const pressStyle = useAnimatedStyle(() => ({
    transform: [{ scale: animateTo(isRecording ? MOTION.pressScale : 1, MOTION.pressMs) }],
  }));

  function startRecording(): void {
    playHaptic("medium");
    practice.startRecording();
  }

  // A screen reader cannot hold, so there one activation starts the recording and the next one ends it.
  const toggleRecording = isRecording ? stopActivity : startRecording;
  const holdGesture = Gesture.LongPress()
    .enabled(!isScoring)
    .minDuration(0)
    .maxDistance(MAX_DRAG_DISTANCE)
    .shouldCancelWhenOutside(false)
    .runOnJS(true)
    .onStart(startRecording)
    .onEnd(stopActivity);

  return (
    <GestureDetector gesture={holdGesture}>
      <Animated.View
        accessible
        role="button"
        aria-label={label}
        aria-busy={isScoring}
        accessibilityHint={isRecording ? undefined : "Double-tap to start recording, and again to finish."}
        accessibilityActions={[{ name: "activate" }]}
        onAccessibilityAction={toggleRecording}
        onAccessibilityTap={toggleRecording}
        style={[styles.button, isRecording && styles.recording, pressStyle]}
      >
        <BrandGradient style={[styles.content, { minHeight: isCompact ? 56 : 72 }]}>
          <View style={styles.symbol}>
            {isRecording && <LevelBars level={level} length="short" color="textOnFill" />}
            {isScoring && <ActivityIndicator aria-hidden color={PALETTE.white} />}
            {!isRecording && !isScoring && <Icon name="mic" size={26} color="textOnFill" />}
          </View>
          <AppText variant="navigationTitle" weight="extraBold" color="textOnFill" isScaleLimited style={styles.label}>
            {label}
          </AppText>
        </BrandGradient>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADII.round, boxShadow: `0 4px 10px ${applyOpacity(PALETTE.indigo, 0.35)}` },
  recording: { boxShadow: `0 0 0 6px ${applyOpacity(PALETTE.violet, 0.35)}` },
  content: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 12,
    borderRadius: RADII.round,
    paddingHorizontal: 16,
  },
  symbol: {
    width: 44,
    height: 44,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.round,
    backgroundColor: applyOpacity(PALETTE.white, 0.2),
  },
  label: { flexShrink: 1 },
});
