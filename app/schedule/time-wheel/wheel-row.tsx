import { memo, type ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";

import { AppText } from "@/components/app-text";
import { MIN_TOUCH_SIZE } from "@/constants/theme";

export const WHEEL_ROW_HEIGHT = MIN_TOUCH_SIZE;

type WheelRowProps = {
  rowIndex: number;
  label: string | undefined;
  isSelected: boolean;
  onPress(rowIndex: number): void;
};

/** Memoized, because a turning wheel renders once for each row that passes its centre. */
export const WheelRow = memo(function WheelRow({ rowIndex, label, isSelected, onPress }: WheelRowProps): ReactElement {
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => onPress(rowIndex)} style={styles.row}>
      <AppText
        variant={isSelected ? "heading" : "navigationTitle"}
        weight={isSelected ? "extraBold" : "medium"}
        color={isSelected ? "textPrimary" : "textSecondary"}
        isScaleLimited
      >
        {label}
      </AppText>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: { height: WHEEL_ROW_HEIGHT, alignItems: "center", justifyContent: "center" },
});
