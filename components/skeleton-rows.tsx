import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RowGroup } from "./row-group";
import { Skeleton } from "./skeleton";

const AVATAR_SIZE = 40;

/** A card of two-line rows that are still loading. */
export function SkeletonRows({ rowCount, hasAvatar }: { rowCount: number; hasAvatar?: boolean }): ReactElement {
  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          {hasAvatar && <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} />}
          <View style={styles.lines}>
            <Skeleton width={index % 2 === 0 ? "72%" : "58%"} height={14} />
            <Skeleton width="40%" height={10} />
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { height: 66, flexDirection: "row", alignItems: "center", gap: 12, paddingHorizontal: 16 },
  lines: { flex: 1, gap: 8 },
});
