import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import type { ColorToken } from "@/constants/theme";
import { useCountUp } from "@/hooks/use-count-up";
import { useTheme } from "@/hooks/use-theme";

import { AppText } from "./app-text";
import { Card } from "./card";

export type Statistic = {
  label: string;
  /** Undefined until it has loaded. */
  value: number | undefined;
  formatValue?(value: number): string;
  color?: ColorToken;
};

const MISSING_VALUE = "–";

function StatisticColumn({ label, value, formatValue = String, color }: Statistic): ReactElement {
  const displayedValue = useCountUp(value ?? 0);
  return (
    <View accessible role="group" aria-label={value === undefined ? label : `${label}: ${formatValue(value)}`}>
      <AppText variant="heading" color={color} isCentered numberOfLines={1} isScaleLimited>
        {value === undefined ? MISSING_VALUE : formatValue(displayedValue)}
      </AppText>
      <AppText variant="caption" weight="medium" color="textSecondary" isCentered>
        {label}
      </AppText>
    </View>
  );
}

export function StatisticsStrip({
  statistics,
  style,
}: {
  statistics: Statistic[];
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <Card style={[styles.strip, style]}>
      {statistics.map((statistic, index) => (
        <View
          key={statistic.label}
          style={[styles.column, index > 0 && { borderLeftWidth: 1, borderColor: colors.borderDefault }]}
        >
          <StatisticColumn {...statistic} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", paddingHorizontal: 0, paddingVertical: 12 },
  column: { flex: 1, paddingHorizontal: 2 },
});
