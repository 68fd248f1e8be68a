import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { useTheme } from "@/hooks/use-theme";
import { formatDuration } from "@/lib/format";

import { useCallState } from "../call-context";
import { useElapsedSec } from "../use-elapsed-sec";
import { HeaderChip, StatusChip } from "./call-header";

export function CallTimer(): ReactElement {
  const { colors } = useTheme();
  const isRinging = useCallState((state) => state.startedAtMs === null);
  const isNearTimeLimit = useCallState((state) => state.isNearTimeLimit);
  const time = formatDuration(useElapsedSec()).padStart("00:00".length, "0");

  if (isRinging) {
    return <StatusChip icon="call" label="Ringing" />;
  }
  return (
    <HeaderChip accessible role="timer" aria-label={`Recording, ${time}`}>
      <View style={[styles.dot, { backgroundColor: colors.statusError }]} />
      <AppText variant="badge" isScaleLimited>
        REC
      </AppText>
      <AppText
        variant="rowLabel"
        color={isNearTimeLimit ? "textWarning" : "textPrimary"}
        isScaleLimited
        style={styles.time}
      >
        {time}
      </AppText>
    </HeaderChip>
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: 4 },
  time: { fontVariant: ["tabular-nums"], marginLeft: 2 },
});
