import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { TextWithAiBadge } from "@/components/ai-badge";
import { AppText } from "@/components/app-text";
import { Icon, type IconName } from "@/components/icon";
import { MIN_TOUCH_SIZE, RADII, SCREEN_MARGIN } from "@/constants/theme";
import { useLearner } from "@/hooks/use-learner";
import { useTheme } from "@/hooks/use-theme";
import { applyOpacity } from "@/lib/colors";

export function HeaderChip(viewProps: Omit<ViewProps, "style">): ReactElement {
  const { colors } = useTheme();
  return (
    <View {...viewProps} style={[styles.chip, { backgroundColor: applyOpacity(colors.screenBackground, 0.55) }]} />
  );
}

export function StatusChip({ icon, label }: { icon: IconName; label: string }): ReactElement {
  return (
    <HeaderChip>
      <Icon name={icon} size={16} />
      <AppText variant="caption" weight="semiBold" isScaleLimited>
        {label}
      </AppText>
    </HeaderChip>
  );
}

/** The tutor's name, with `children` at the right edge. */
export function CallHeader({ children }: { children: ReactNode }): ReactElement {
  const { tutor } = useLearner();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { marginTop: Math.max(insets.top, 8) }]}>
      <View style={styles.name}>
        <TextWithAiBadge role="heading" variant="title" numberOfLines={1} isScaleLimited>
          {tutor.name}
        </TextWithAiBadge>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingLeft: 20,
    paddingRight: SCREEN_MARGIN,
  },
  name: { flex: 1 },
  chip: {
    minHeight: 32,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    borderRadius: RADII.round,
    paddingHorizontal: 12,
  },
});
