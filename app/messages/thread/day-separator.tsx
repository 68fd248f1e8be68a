import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/app-text";
import { useCurrentTime } from "@/hooks/use-current-time";
import { countCalendarDays, MAX_WEEKDAY_DISTANCE_DAYS } from "@/lib/calendar-days";
import { formatDate, formatTime } from "@/lib/format";

/** "Today", "Yesterday", "Monday" or "Jan 4, 2027" */
function formatDay(timestamp: string, now: Date): string {
  const ageDays = countCalendarDays(timestamp, now);
  if (ageDays === 0) {
    return "Today";
  }
  if (ageDays === 1) {
    return "Yesterday";
  }
  return ageDays > MAX_WEEKDAY_DISTANCE_DAYS
    ? formatDate(timestamp, { month: "short", day: "numeric", year: "numeric" })
    : formatDate(timestamp, { weekday: "long" });
}

export function DaySeparator({ timestamp }: { timestamp: string }): ReactElement {
  const now = useCurrentTime();
  return (
    <AppText variant="caption" weight="medium" color="textSecondary" isCentered style={styles.label}>
      {formatDay(timestamp, now)}, {formatTime(timestamp)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: 10, fontSize: 12 },
});
