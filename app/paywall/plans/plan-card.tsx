import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Icon } from "@/components/icon";
import { Touchable } from "@/components/touchable";
import { PALETTE, RADII } from "@/constants/theme";
import { useTheme, useTint } from "@/hooks/use-theme";
import type { PlanOffer } from "@/lib/services/billing";

import { PLAN_LABELS } from "./plan-labels";

export const PLAN_CARD_HEIGHT = 98;

type PlanCardProps = { offer: PlanOffer; isSelected: boolean; isDisabled: boolean; onPress(): void };

export function PlanCard({ offer, isSelected, isDisabled, onPress }: PlanCardProps): ReactElement {
  const { colors } = useTheme();
  const tint = useTint("brand");
  const { name, period } = PLAN_LABELS[offer.plan];
  const nameColor = isSelected ? "textBrand" : "textSecondary";
  const surface = isSelected
    ? { backgroundColor: tint.fill, borderColor: colors.brandPrimary }
    : { borderColor: colors.borderDefault };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      pressedScale={0.98}
      style={[styles.card, surface]}
    >
      <View style={styles.name}>
        <Icon name={isSelected ? "check-circle" : "radio-button-unchecked"} size={16} color={nameColor} />
        <AppText variant="sectionLabel" color={nameColor}>
          {name}
        </AppText>
      </View>
      <AppText variant="heading" isCentered numberOfLines={1} adjustsFontSizeToFit>
        {offer.price}
      </AppText>
      <AppText variant="caption" color="textSecondary" isCentered>
        billed every {period}
      </AppText>
      {offer.trialDayCount !== null && (
        <View style={styles.badge}>
          <AppText variant="badge" color="textOnFill" isScaleLimited>
            {offer.trialDayCount}-day free trial
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    minHeight: PLAN_CARD_HEIGHT,
    alignItems: "center",
    borderRadius: RADII.button,
    borderWidth: 2,
    paddingHorizontal: 8,
    paddingTop: 17,
    paddingBottom: 10,
  },
  name: { flexDirection: "row", alignItems: "center", gap: 4, marginBottom: 3 },
  badge: {
    position: "absolute",
    top: -13,
    borderRadius: RADII.round,
    paddingHorizontal: 10,
    paddingVertical: 5,
    backgroundColor: PALETTE.indigo,
  },
});
