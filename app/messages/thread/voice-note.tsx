import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Bubble } from "@/components/chat/bubble";
import { Icon } from "@/components/icon";
import { KeepAwake } from "@/components/keep-awake";
import { Touchable } from "@/components/touchable";
import { Waveform } from "@/components/waveform";
import { MIN_TOUCH_SIZE, PALETTE, RADII } from "@/constants/theme";
import { usePlayback } from "@/hooks/use-playback";
import { useTheme } from "@/hooks/use-theme";
import { applyOpacity } from "@/lib/colors";
import { formatDuration } from "@/lib/format";
import { calculateWaveform } from "@/shared/audio/waveform";
import { SECOND_MS } from "@/shared/durations";

import type { MessageMedia } from "./thread-items";
import { useMediaSource } from "./use-media-source";

type VoiceNoteProps = {
  media: MessageMedia;
  durationMs: number;
  waveform: number[];
  isLearner: boolean;
  /** The transcript. */
  children: ReactNode;
};

export function VoiceNote({ media, durationMs, waveform, isLearner, children }: VoiceNoteProps): ReactElement {
  const { colors } = useTheme();
  const source = useMediaSource(media);
  const { status, isPlaying, positionMs, startPlayback, pausePlayback } = usePlayback(() => source);
  const hasStarted = isPlaying || positionMs > 0;
  const dividerColor = isLearner ? applyOpacity(PALETTE.white, 0.25) : colors.borderDefault;
  return (
    <Bubble isLearner={isLearner} style={styles.bubble}>
      {isPlaying && <KeepAwake />}
      <View style={styles.player}>
        <Touchable
          aria-label={isPlaying ? "Pause voice note" : "Play voice note"}
          onPress={isPlaying ? pausePlayback : () => startPlayback()}
          style={styles.button}
        >
          <View style={[styles.buttonFace, { backgroundColor: isLearner ? PALETTE.white : PALETTE.indigo }]}>
            <Icon
              name={isPlaying ? "pause" : "play-arrow"}
              style={{ color: isLearner ? PALETTE.indigo : PALETTE.white }}
            />
          </View>
        </Touchable>
        <Waveform
          levels={calculateWaveform(waveform)}
          progress={hasStarted ? positionMs / durationMs : 1}
          color={isLearner ? "textOnFill" : "textBrand"}
          style={styles.waveform}
        />
        <AppText
          variant="caption"
          weight="semiBold"
          color={isLearner ? "textOnFill" : "textSecondary"}
          style={styles.time}
        >
          {formatDuration(Math.round((hasStarted ? positionMs : durationMs) / SECOND_MS))}
        </AppText>
      </View>
      {status === "failed" && (
        <AppText role="alert" variant="caption" color={isLearner ? "textOnFill" : "textError"}>
          This didn’t play. Check your connection.
        </AppText>
      )}
      {children && <View style={[styles.transcript, { borderTopColor: dividerColor }]}>{children}</View>}
    </Bubble>
  );
}

const styles = StyleSheet.create({
  bubble: { width: 280, paddingTop: 6 },
  player: { flexDirection: "row", alignItems: "center", gap: 8, marginBottom: -4 },
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, marginLeft: -6, padding: 5 },
  buttonFace: { flex: 1, borderRadius: RADII.round, alignItems: "center", justifyContent: "center" },
  waveform: { flex: 1 },
  time: { fontVariant: ["tabular-nums"] },
  transcript: { marginTop: 6, paddingTop: 8, gap: 2, borderTopWidth: 1 },
});
