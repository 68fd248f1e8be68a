import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/app-text";
import { useCurrentTime } from "@/hooks/use-current-time";

import { formatDaySeparator } from "./calendar-days";

export function DaySeparator({ timestamp }: { timestamp: string }): ReactElement {
  const now = useCurrentTime();
  return (
    <AppText variant="caption" weight="medium" color="textSecondary" isCentered style={styles.label}>
      {formatDaySeparator(timestamp, now)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: 10, fontSize: 12 },
});
