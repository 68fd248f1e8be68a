import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Icon } from "@/components/icon";
import { Touchable } from "@/components/touchable";
import { MIN_TOUCH_SIZE, PALETTE, RADII, TINT_OPACITY } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import { applyOpacity } from "@/lib/colors";
import { SNOOZE_DELAY_MINUTES } from "@/shared/ring-rules";

const ANSWERS = {
  accept: {
    label: "Accept",
    icon: "call",
    surface: {
      backgroundColor: PALETTE.accept,
      boxShadow: `0 0 0 7px ${applyOpacity(PALETTE.accept, TINT_OPACITY.border)}`,
    },
  },
  decline: { label: "Decline", icon: "call-end", surface: { backgroundColor: PALETTE.destructive } },
} as const;

type RingButtonProps = { onPress(): void; isDisabled: boolean };

export function AnswerButton({
  answer,
  onPress,
  isDisabled,
}: RingButtonProps & { answer: keyof typeof ANSWERS }): ReactElement {
  const { label, icon, surface } = ANSWERS[answer];
  return (
    <Touchable disabled={isDisabled} onPress={onPress} style={styles.answer}>
      <View style={[styles.circle, surface]}>
        <Icon name={icon} size={34} color="textOnFill" />
      </View>
      <AppText variant="rowLabel">{label}</AppText>
    </Touchable>
  );
}

export function SnoozeButton({ onPress, isDisabled, isBusy }: RingButtonProps & { isBusy: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable aria-busy={isBusy} disabled={isDisabled} onPress={onPress} style={styles.snooze}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.textBrand} />
      ) : (
        <Icon name="schedule" size={20} color="textBrand" />
      )}
      <AppText variant="rowLabel" style={styles.snoozeLabel}>
        Call me in {SNOOZE_DELAY_MINUTES} minutes
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  answer: { alignItems: "center", gap: 12 },
  circle: { width: 72, height: 72, borderRadius: RADII.round, alignItems: "center", justifyContent: "center" },
  snooze: {
    alignSelf: "center",
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 18,
    borderRadius: RADII.composer,
    backgroundColor: applyOpacity(PALETTE.white, TINT_OPACITY.fill),
  },
  snoozeLabel: { flexShrink: 1 },
});
