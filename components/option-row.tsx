import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { PALETTE, RADII } from "@/constants/theme";
import { useTheme, useTint } from "@/hooks/use-theme";

import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

export type OptionRowProps = {
  label: string;
  description?: string;
  /** The leading tile shows `icon` or `badgeText`. */
  icon?: IconName;
  badgeText?: string;
  isSelected: boolean;
  onPress(): void;
};

/** One choice of a radio group. */
export function OptionRow({ label, description, icon, badgeText, isSelected, onPress }: OptionRowProps): ReactElement {
  const { colors, isDark } = useTheme();
  const tint = useTint("brand");
  const tileContentColor = isSelected ? "textOnFill" : "textBrand";
  const surface = isSelected
    ? { backgroundColor: tint.fill, borderColor: colors.brandPrimary }
    : { backgroundColor: isDark ? colors.cardBackground : colors.controlBackground, borderColor: colors.borderDefault };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      pressedScale={0.98}
      style={[styles.row, surface]}
    >
      {(icon !== undefined || badgeText !== undefined) && (
        <View style={[styles.tile, { backgroundColor: isSelected ? PALETTE.indigo : tint.track }]}>
          {icon ? (
            <Icon name={icon} size={20} color={tileContentColor} />
          ) : (
            <AppText variant="caption" weight="bold" color={tileContentColor}>
              {badgeText}
            </AppText>
          )}
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="rowLabel" color={isSelected ? "textBrand" : "textPrimary"}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {isSelected && <Icon name="check-circle" color="textBrand" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    borderRadius: RADII.row,
    borderWidth: 1.5,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  tile: { minWidth: 36, minHeight: 36, borderRadius: RADII.tile, alignItems: "center", justifyContent: "center" },
  text: { flex: 1 },
});
