import { type ReactElement, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { clamp } from "react-native-reanimated";

import { AppText } from "@/components/app-text";
import { Waveform } from "@/components/waveform";
import { MIN_TOUCH_SIZE } from "@/constants/theme";
import { useLayoutSize } from "@/hooks/use-layout-size";
import { formatDuration } from "@/lib/format";
import type { StoredCaption } from "@/shared/api/calls";
import { SECOND_MS } from "@/shared/durations";

import { estimateSpeechLevels } from "./estimate-speech-levels";
import type { RecordingPlayer } from "./use-recording-player";

const BAR_COUNT = 52;
const MIN_DRAG_DISTANCE = 4;
const SLIDER_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

export function SeekBar({ captions, player }: { captions: StoredCaption[]; player: RecordingPlayer }): ReactElement {
  const { durationMs, startPlayback, skipBackward, skipForward } = player;
  const [size, handleLayout] = useLayoutSize();
  const [dragPositionMs, setDragPositionMs] = useState<number>();
  const levels = useMemo(() => estimateSpeechLevels(captions, BAR_COUNT), [captions]);
  const positionMs = dragPositionMs ?? player.positionMs;
  const positionText = formatDuration(positionMs / SECOND_MS);
  const durationText = formatDuration(durationMs / SECOND_MS);

  function calculatePositionMs(x: number): number {
    return size ? clamp(x / size.width, 0, 1) * durationMs : 0;
  }

  function handleGestureEnd({ x }: { x: number }, isCompleted: boolean): void {
    if (isCompleted) {
      startPlayback(calculatePositionMs(x));
    }
  }

  const tapGesture = Gesture.Tap().runOnJS(true).onEnd(handleGestureEnd);
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-MIN_DRAG_DISTANCE, MIN_DRAG_DISTANCE])
    .onUpdate(({ x }) => setDragPositionMs(calculatePositionMs(x)))
    .onEnd(handleGestureEnd)
    .onFinalize(() => setDragPositionMs(undefined));

  return (
    <View
      accessible
      // `role="slider"` does not set the iOS trait that lets VoiceOver adjust the value.
      accessibilityRole="adjustable"
      aria-label="Position"
      aria-valuemin={0}
      aria-valuemax={Math.round(durationMs / SECOND_MS)}
      aria-valuenow={Math.round(positionMs / SECOND_MS)}
      aria-valuetext={`${positionText} of ${durationText}`}
      accessibilityActions={SLIDER_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        nativeEvent.actionName === "increment" ? skipForward() : skipBackward()
      }
    >
      <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)}>
        <View onLayout={handleLayout} style={styles.track}>
          <Waveform levels={levels} progress={positionMs / Math.max(1, durationMs)} height={36} />
        </View>
      </GestureDetector>
      <View style={styles.times}>
        <AppText variant="caption" color="textBrand">
          {positionText}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {durationText}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: MIN_TOUCH_SIZE, justifyContent: "center" },
  times: { flexDirection: "row", justifyContent: "space-between" },
});
