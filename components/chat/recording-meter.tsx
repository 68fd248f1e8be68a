import { useKeepAwake } from "expo-keep-awake";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Waveform } from "@/components/waveform";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useTheme } from "@/hooks/use-theme";
import { formatDuration } from "@/lib/format";
import { MAX_VOICE_NOTE_SEC } from "@/shared/api/media";
import { calculateWaveform, WAVEFORM_BAR_COUNT } from "@/shared/audio/waveform";
import { SECOND_MS } from "@/shared/durations";

import type { RecorderState } from "./voice-recorder";

const COUNTDOWN_DURATION_SEC = 10;
const SILENT_LEVELS = Array.from({ length: WAVEFORM_BAR_COUNT }, () => 0);

/** Keeps the screen on while it is shown, because locking the phone stops the recording. */
function RecordingIndicator(): ReactElement {
  const { colors } = useTheme();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return <View style={[styles.indicator, { backgroundColor: colors.statusError }]} />;
}

/** The timer and the latest input levels while recording, and the whole clip's waveform once it has stopped. */
export function RecordingMeter({ status, elapsedMs, levels }: RecorderState): ReactElement {
  const isStopped = status === "stopped";
  const elapsedSec = elapsedMs / SECOND_MS;
  const remainingSec = Math.ceil(MAX_VOICE_NOTE_SEC - elapsedSec);
  const isNearLimit = !isStopped && remainingSec <= COUNTDOWN_DURATION_SEC;
  useAnnouncement(isStopped ? "Recording stopped. Ready to send." : undefined);
  return (
    <View style={styles.meter}>
      {!isStopped && <RecordingIndicator />}
      <AppText role="timer" variant="rowLabel" color={isNearLimit ? "textError" : "textPrimary"} style={styles.timer}>
        {isNearLimit ? `${remainingSec} s left` : formatDuration(elapsedSec)}
      </AppText>
      <Waveform
        levels={isStopped ? calculateWaveform(levels) : [...SILENT_LEVELS, ...levels].slice(-WAVEFORM_BAR_COUNT)}
        style={styles.waveform}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flex: 1, alignSelf: "center", flexDirection: "row", alignItems: "center", gap: 8, paddingRight: 8 },
  indicator: { width: 8, height: 8, borderRadius: 4 },
  timer: { fontVariant: ["tabular-nums"] },
  waveform: { flex: 1 },
});
