import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { MIN_TOUCH_SIZE, PALETTE, RADII } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

type ChipProps = {
  label: string;
  icon?: IconName;
  /** When defined, the chip is a checkbox instead of a button. */
  isSelected?: boolean;
  onPress(): void;
};

export function Chip({ label, icon, isSelected, onPress }: ChipProps): ReactElement {
  const { colors } = useTheme();
  const surface = isSelected
    ? { backgroundColor: PALETTE.indigo, borderColor: PALETTE.indigo }
    : { backgroundColor: colors.cardBackground, borderColor: colors.borderDefault };
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "checkbox"}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, surface]}
    >
      {icon && <Icon name={icon} size={18} color={isSelected ? "textOnFill" : "textBrand"} />}
      <AppText variant="rowLabel" color={isSelected ? "textOnFill" : "textPrimary"} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    borderRadius: RADII.row,
    borderWidth: 1,
    paddingHorizontal: 14,
    paddingVertical: 6,
  },
  label: { flexShrink: 1 },
});
