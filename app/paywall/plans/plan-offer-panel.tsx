import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { TextWithAiBadge } from "@/components/ai-badge";
import { OfflineBanner } from "@/components/offline-banner";
import { TextLink } from "@/components/text-link";
import { useLearner } from "@/hooks/use-learner";
import { useOpenPage } from "@/hooks/use-open-page";

import { CheckoutBanner } from "../store-banners";
import { useCheckout } from "../use-checkout";
import { PlanBenefits } from "./plan-benefits";
import { PlanPicker } from "./plan-picker";

export function PlanOfferPanel(): ReactElement {
  const { tutor } = useLearner();
  const openPage = useOpenPage();
  const checkout = useCheckout();
  return (
    <>
      <TextWithAiBadge role="heading" variant="heading" style={styles.title}>
        Keep talking with {tutor.name}
      </TextWithAiBadge>
      <PlanBenefits />
      <OfflineBanner description="Connect to choose a plan." />
      <CheckoutBanner checkout={checkout} />
      <PlanPicker checkout={checkout} />
      <View style={styles.links}>
        <TextLink
          label={checkout.pendingRequest?.type === "restore" ? "Restoring…" : "Restore"}
          onPress={() => checkout.startCheckout({ type: "restore" })}
        />
        <TextLink label="Terms" onPress={() => openPage("terms")} />
        <TextLink label="Privacy" onPress={() => openPage("privacy")} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  title: { fontSize: 23 },
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: 28, marginTop: -12 },
});
