import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AiBadge } from "./ai-badge";
import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { IconTile } from "./icon-tile";
import { Touchable } from "./touchable";

type ListRowProps = {
  /** An icon's name, or an element such as an avatar. */
  leading: IconName | ReactElement;
  label: string;
  hasAiBadge?: boolean;
  description?: string;
  value?: string;
  /** Follows `value`, for example a switch. */
  trailing?: ReactNode;
  onPress?(): void;
  /** Defaults to true when the row has `onPress`. */
  hasChevron?: boolean;
  isDestructive?: boolean;
};

/** A row of `RowGroup`. */
export function ListRow({
  leading,
  label,
  hasAiBadge,
  description,
  value,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
  isDestructive,
}: ListRowProps): ReactElement {
  const content = (
    <View style={styles.row}>
      {typeof leading === "string" ? <IconTile icon={leading} tone={isDestructive ? "error" : "brand"} /> : leading}
      <View style={styles.text}>
        <View style={styles.firstLine}>
          <View style={styles.labelWithBadge}>
            <AppText variant="rowLabel" color={isDestructive ? "textError" : "textPrimary"} style={styles.label}>
              {label}
            </AppText>
            {hasAiBadge && <AiBadge />}
          </View>
          {value !== undefined && <AppText color="textSecondary">{value}</AppText>}
        </View>
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" color="textSecondary" style={styles.chevron} />}
    </View>
  );
  return onPress ? (
    <Touchable onPress={onPress} pressedScale={1}>
      {content}
    </Touchable>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12, paddingHorizontal: 16, paddingVertical: 12 },
  text: { flex: 1, gap: 1 },
  // A value that does not fit beside its label moves under it.
  firstLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 8,
  },
  labelWithBadge: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 6 },
  label: { flexShrink: 1 },
  chevron: { marginHorizontal: -6 },
});
