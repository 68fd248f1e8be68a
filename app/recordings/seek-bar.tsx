import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { AppText } from "@/components/app-text";
import { Waveform } from "@/components/waveform";
import { MIN_TOUCH_SIZE } from "@/constants/theme";
import { useLayoutSize } from "@/hooks/use-layout-size";
import { formatDuration } from "@/lib/format";
import type { StoredCaption } from "@/shared/api/calls";
import { SECOND_MS } from "@/shared/durations";

const BAR_COUNT = 52;
const LONG_WORD_LENGTH = 9;

/** The recording is streamed and never decoded here, so each bar takes the length of a word at its point of the call. */
function estimateSpeechLevels(captions: StoredCaption[]): number[] {
  const words = captions.flatMap((caption) => caption.fr.split(" "));
  return Array.from({ length: BAR_COUNT }, (_, index) => {
    const word = words[Math.floor((index / BAR_COUNT) * words.length)] ?? "";
    return Math.min(1, word.length / LONG_WORD_LENGTH);
  });
}

type SeekBarProps = {
  captions: StoredCaption[];
  positionMs: number;
  durationMs: number;
  onSeek(positionMs: number): void;
};

export function SeekBar({ captions, positionMs, durationMs, onSeek }: SeekBarProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const levels = useMemo(() => estimateSpeechLevels(captions), [captions]);
  const position = formatDuration(positionMs / SECOND_MS);
  const duration = formatDuration(durationMs / SECOND_MS);
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ x }) => size && onSeek((x / size.width) * durationMs));

  return (
    <View accessible role="timer" aria-label={`${position} of ${duration}`}>
      <GestureDetector gesture={tapGesture}>
        <View onLayout={handleLayout} style={styles.track}>
          <Waveform levels={levels} progress={positionMs / Math.max(1, durationMs)} height={36} />
        </View>
      </GestureDetector>
      <View style={styles.times}>
        <AppText variant="caption" color="textBrand">
          {position}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {duration}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: MIN_TOUCH_SIZE, justifyContent: "center" },
  times: { flexDirection: "row", justifyContent: "space-between" },
});
