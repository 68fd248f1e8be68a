import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { TextWithAiBadge } from "@/components/ai-badge";
import { AppText } from "@/components/app-text";
import { IconButton } from "@/components/icon-button";
import { MIN_TOUCH_SIZE, PALETTE, RADII, SCREEN_MARGIN } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import { applyOpacity } from "@/lib/colors";
import type { Tutor } from "@/shared/characters";

/** Floats over the top of the room. */
export function RoomHeader({ tutor, onBack }: { tutor: Tutor; onBack(): void }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { top: insets.top + 4 }]}>
      <IconButton icon="arrow-back" label="Back" variant="raised" onPress={onBack} style={styles.shadow} />
      <View style={[styles.nameplate, styles.shadow, { backgroundColor: colors.controlBackground }]}>
        <TextWithAiBadge role="heading" variant="navigationTitle" numberOfLines={1} isScaleLimited>
          {tutor.name}
        </TextWithAiBadge>
        <AppText variant="caption" color="textSecondary" numberOfLines={1} isScaleLimited style={styles.city}>
          {tutor.city}
        </AppText>
      </View>
      <View style={styles.spacer} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: "absolute",
    zIndex: 1,
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 8,
  },
  nameplate: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 16,
    borderRadius: RADII.round,
  },
  shadow: { boxShadow: `0 1px 4px ${applyOpacity(PALETTE.deepNight, 0.2)}` },
  city: { flexShrink: 1 },
  spacer: { width: MIN_TOUCH_SIZE },
});
