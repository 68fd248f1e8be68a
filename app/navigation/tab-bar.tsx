import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useUnreadCount } from "@/app/messages/use-unread-count";
import { AppText } from "@/components/app-text";
import { Icon, type IconName } from "@/components/icon";
import { Touchable } from "@/components/touchable";
import { PALETTE, RADII } from "@/constants/theme";
import { useTheme, useTint } from "@/hooks/use-theme";
import type { TabParams } from "@/lib/routes";

const MAX_BADGE_COUNT = 9;

const TABS: { name: keyof TabParams; icon: IconName }[] = [
  { name: "Home", icon: "home" },
  { name: "Messages", icon: "chat-bubble" },
  { name: "You", icon: "person" },
];

type TabButtonProps = { name: string; icon: IconName; unreadCount: number; isSelected: boolean; onPress(): void };

function TabButton({ name, icon, unreadCount, isSelected, onPress }: TabButtonProps): ReactElement {
  const tint = useTint("brand");
  const color = isSelected ? "textBrand" : "textSecondary";
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={unreadCount > 0 ? `${name}, ${unreadCount} unread` : name}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.indicator, { backgroundColor: isSelected ? tint.track : "transparent" }]}>
        <Icon name={icon} size={24} color={color} />
        {unreadCount > 0 && (
          <View style={styles.badge}>
            <AppText variant="badge" color="textOnFill" allowFontScaling={false}>
              {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
            </AppText>
          </View>
        )}
      </View>
      <AppText variant="badge" weight="semiBold" color={color} isScaleLimited>
        {name}
      </AppText>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const unreadCount = useUnreadCount();
  const surface = { backgroundColor: colors.screenBackground, borderTopColor: colors.borderDefault };
  return (
    <View role="tablist" style={[styles.bar, surface, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, icon }) => (
        <TabButton
          key={name}
          name={name}
          icon={icon}
          unreadCount={name === "Messages" ? unreadCount : 0}
          isSelected={state.routeNames[state.index] === name}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: 1 },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingTop: 8, paddingBottom: 6 },
  indicator: { width: 56, height: 30, borderRadius: 15, alignItems: "center", justifyContent: "center" },
  badge: {
    position: "absolute",
    top: -2,
    right: 4,
    minWidth: 18,
    height: 18,
    paddingHorizontal: 4,
    borderRadius: RADII.round,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: PALETTE.destructive,
  },
});
