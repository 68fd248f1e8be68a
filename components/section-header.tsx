import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE } from "@/constants/theme";

import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { TextLink, type TextLinkProps } from "./text-link";

type SectionHeaderProps = { title: string; icon?: IconName; detail?: string; action?: TextLinkProps };

export function SectionHeader({ title, icon, detail, action }: SectionHeaderProps): ReactElement {
  return (
    <View style={[styles.header, action && styles.headerWithAction]}>
      {icon && <Icon name={icon} size={16} color="textBrand" />}
      <AppText role="heading" variant="sectionLabel" color="textSecondary" style={styles.title}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="caption" weight="semiBold" color="textSecondary">
          {detail}
        </AppText>
      )}
      {action && <TextLink {...action} />}
    </View>
  );
}

// The margins adjust the 12-point gap of `ScreenContent`, so that a header sits nearer to its own section.
const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: 6, paddingHorizontal: 4, marginTop: 8, marginBottom: -4 },
  headerWithAction: { minHeight: MIN_TOUCH_SIZE, marginTop: -6, marginBottom: -14 },
  title: { flex: 1 },
});
