import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Icon, type IconName } from "@/components/icon";
import { Touchable, type TouchableProps } from "@/components/touchable";
import { MIN_TOUCH_SIZE, PALETTE, RADII } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

import { formatShortWeekday } from "../format-schedule";

/** The gap is inside each touch target, so that seven targets of 44 points fit on a small phone. */
const HALF_GAP = 3;

type WeekdayChipProps = TouchableProps & { weekday: number; isFilled: boolean; icon?: IconName };

export function WeekdayChip({ weekday, isFilled, icon, ...touchableProps }: WeekdayChipProps): ReactElement {
  const { colors } = useTheme();
  const color = isFilled ? "textOnFill" : "textSecondary";
  const surface = isFilled
    ? { backgroundColor: PALETTE.indigo, borderColor: PALETTE.indigo }
    : { backgroundColor: colors.cardBackground, borderColor: colors.borderDefault };
  return (
    <Touchable {...touchableProps} style={styles.target}>
      <View style={[styles.chip, surface]}>
        <AppText variant="caption" weight="bold" color={color} numberOfLines={1} isScaleLimited>
          {formatShortWeekday(weekday)}
        </AppText>
        {icon && <Icon name={icon} size={17} color={color} />}
      </View>
    </Touchable>
  );
}

export function WeekdayChipRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", marginHorizontal: -HALF_GAP },
  target: { flex: 1, paddingHorizontal: HALF_GAP },
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    gap: 3,
    paddingVertical: 10,
    borderRadius: RADII.row,
    borderWidth: 1,
  },
});
