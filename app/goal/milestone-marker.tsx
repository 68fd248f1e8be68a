import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Icon } from "@/components/icon";
import { LIGHT_COLORS, PALETTE, RADII } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import { MILESTONE_COUNT } from "@/shared/goal-progress";

type MilestoneStatus = "reached" | "current" | "upcoming";

type MilestoneMarkerProps = { index: number; status: MilestoneStatus };

function MarkerSymbol({ index, status }: MilestoneMarkerProps): ReactElement {
  if (status === "reached") {
    return <Icon name="check" size={18} style={styles.check} />;
  }
  if (status === "current") {
    return <Icon name="flag" size={17} color="textWarning" />;
  }
  return index === MILESTONE_COUNT - 1 ? (
    <Icon name="emoji-events" size={17} color="textSecondary" />
  ) : (
    <AppText variant="caption" weight="semiBold" color="textSecondary" allowFontScaling={false}>
      {index + 1}
    </AppText>
  );
}

/** A milestone's circle, with the lines that connect it to its neighbours. */
export function MilestoneMarker({ index, status }: MilestoneMarkerProps): ReactElement {
  const { colors } = useTheme();
  const surfaceByStatus = {
    reached: { backgroundColor: PALETTE.star },
    current: { backgroundColor: colors.screenBackground, borderColor: colors.starOutline, borderWidth: 2 },
    upcoming: { backgroundColor: colors.cardBackground, borderColor: colors.borderDefault, borderWidth: 1 },
  };
  const upperLineColor = status === "upcoming" ? colors.borderDefault : colors.statusWarning;
  const lowerLineColor = status === "reached" ? colors.statusWarning : colors.borderDefault;

  return (
    <View accessible role="img" aria-label={`Milestone ${index + 1}, ${status}`} style={styles.column}>
      <View style={[styles.line, index > 0 && { backgroundColor: upperLineColor }]} />
      <View style={[styles.circle, surfaceByStatus[status]]}>
        <MarkerSymbol index={index} status={status} />
      </View>
      <View style={[styles.line, index < MILESTONE_COUNT - 1 && { backgroundColor: lowerLineColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: "stretch", alignItems: "center" },
  line: { flex: 1, width: 2 },
  circle: { width: 30, height: 30, borderRadius: RADII.round, alignItems: "center", justifyContent: "center" },
  // The fill under the check is the same in both themes.
  check: { color: LIGHT_COLORS.textWarning },
});
