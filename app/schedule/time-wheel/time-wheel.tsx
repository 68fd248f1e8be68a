import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { RADII } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import { applyOpacity } from "@/lib/colors";
import { uses24HourClock } from "@/lib/format";
import type { TimeOfDay } from "@/shared/schedule-rules";

import { formatTwoDigits, HOURS_PER_PERIOD } from "../format-schedule";
import { Wheel } from "./wheel";
import { WHEEL_ROW_HEIGHT } from "./wheel-row";
import { MINUTE_STEP, SELECTABLE_HOURS, SELECTABLE_MINUTES } from "../slots/slot-draft";

const DAY_HOUR_LABELS = SELECTABLE_HOURS.map(formatTwoDigits);
const PERIOD_HOUR_LABELS = SELECTABLE_HOURS.slice(0, HOURS_PER_PERIOD).map((hour) => String(hour || HOURS_PER_PERIOD));
const MINUTE_LABELS = SELECTABLE_MINUTES.map(formatTwoDigits);
const PERIOD_LABELS = ["AM", "PM"];

type TimeWheelProps = {
  time: TimeOfDay;
  /** Takes a function of the latest time, because several wheels can turn at once. */
  onChange(updateTime: (time: TimeOfDay) => TimeOfDay): void;
  hasError: boolean;
};

/** Selects a time in the device's 12- or 24-hour form. */
export function TimeWheel({ time, onChange, hasError }: TimeWheelProps): ReactElement {
  const { colors } = useTheme();
  const hasPeriod = !uses24HourClock();
  const hourLabels = hasPeriod ? PERIOD_HOUR_LABELS : DAY_HOUR_LABELS;
  const borderColor = hasError ? colors.textError : colors.borderDefault;
  const edgeColor = applyOpacity(colors.screenBackground, 0.8);
  const transparentColor = applyOpacity(colors.screenBackground, 0);

  return (
    <View style={styles.container}>
      <View style={[styles.selection, { backgroundColor: colors.cardBackground, borderColor }]} />
      <Wheel
        name="Hour"
        isLooping
        labels={hourLabels}
        selectedIndex={time.hour % hourLabels.length}
        onChange={(index) =>
          onChange(({ hour, minute }) => ({ hour: hour - (hour % hourLabels.length) + index, minute }))
        }
      />
      <AppText aria-hidden variant="heading" style={styles.separator}>
        :
      </AppText>
      <Wheel
        name="Minute"
        isLooping
        labels={MINUTE_LABELS}
        selectedIndex={Math.floor(time.minute / MINUTE_STEP)}
        onChange={(index) => onChange(({ hour }) => ({ hour, minute: index * MINUTE_STEP }))}
      />
      {hasPeriod && (
        <Wheel
          name="AM or PM"
          labels={PERIOD_LABELS}
          selectedIndex={Math.floor(time.hour / HOURS_PER_PERIOD)}
          onChange={(index) =>
            onChange(({ hour, minute }) => ({ hour: (hour % HOURS_PER_PERIOD) + index * HOURS_PER_PERIOD, minute }))
          }
        />
      )}
      <LinearGradient
        colors={[edgeColor, transparentColor, transparentColor, edgeColor]}
        locations={[0, 0.2, 0.8, 1]}
        style={[StyleSheet.absoluteFill, styles.edgeFade]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: "row", alignItems: "center", justifyContent: "center", marginVertical: -8 },
  selection: {
    position: "absolute",
    left: 0,
    right: 0,
    height: WHEEL_ROW_HEIGHT + 2,
    borderRadius: RADII.row,
    borderWidth: 1,
  },
  separator: { marginBottom: 4 },
  edgeFade: { pointerEvents: "none" },
});
