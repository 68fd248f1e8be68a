import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { Skeleton } from "@/components/skeleton";
import { RADII } from "@/constants/theme";
import { useIsOffline } from "@/hooks/use-is-offline";
import type { PaidPlan } from "@/shared/api/entitlement";

import { usePlanOffers } from "../purchase-queries";
import { SlowStoreBanner } from "../store-banners";
import type { Checkout } from "../use-checkout";
import { PLAN_CARD_HEIGHT, PlanCard } from "./plan-card";
import { describeRenewalTerms } from "./plan-labels";

function PlanSkeletons(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading plans" style={styles.picker}>
      <View style={styles.cards}>
        <Skeleton height={PLAN_CARD_HEIGHT} style={styles.cardSkeleton} />
        <Skeleton height={PLAN_CARD_HEIGHT} style={styles.cardSkeleton} />
      </View>
      <Skeleton height={56} style={styles.buttonSkeleton} />
      <Skeleton height={12} width="70%" style={styles.termsSkeleton} />
    </View>
  );
}

export function PlanPicker({ checkout }: { checkout: Checkout }): ReactElement {
  const isOffline = useIsOffline();
  const { data: offers, isError, isFetching, refetch } = usePlanOffers();
  const [selectedPlan, setSelectedPlan] = useState<PaidPlan>("yearly");

  if (isError) {
    return <Banner tone="error" title="The plans didn’t load" action={{ label: "Try again", onPress: refetch }} />;
  }
  if (!offers) {
    return (
      <>
        {isFetching && <SlowStoreBanner />}
        <PlanSkeletons />
      </>
    );
  }
  const selectedOffer = offers.find((offer) => offer.plan === selectedPlan) ?? offers[0];
  if (!selectedOffer) {
    return (
      <Banner
        tone="brand"
        icon="storefront"
        title="Plans aren’t on sale yet"
        description="Check back soon. Your calls, recordings and phrasebook stay here for you."
      />
    );
  }
  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label="Plans" style={styles.cards}>
        {offers.map((offer) => (
          <PlanCard
            key={offer.plan}
            offer={offer}
            isSelected={offer === selectedOffer}
            isDisabled={checkout.pendingRequest !== undefined}
            onPress={() => setSelectedPlan(offer.plan)}
          />
        ))}
      </View>
      <Button
        variant="main"
        label={selectedOffer.trialDayCount === null ? "Subscribe" : "Start free trial"}
        onPress={() => checkout.startCheckout({ type: "purchase", plan: selectedOffer.plan })}
        isBusy={checkout.pendingRequest?.type === "purchase"}
        isDisabled={isOffline || checkout.pendingRequest?.type === "restore"}
      />
      <AppText variant="caption" color="textSecondary" isCentered>
        {describeRenewalTerms(selectedOffer)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: 12 },
  cards: { flexDirection: "row", gap: 12, marginTop: 10 },
  cardSkeleton: { flex: 1, borderRadius: RADII.button },
  buttonSkeleton: { borderRadius: RADII.button },
  termsSkeleton: { alignSelf: "center", marginVertical: 12 },
});
