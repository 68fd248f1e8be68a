import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/icon-button";
import { Screen } from "@/components/screen";
import { RADII, SCREEN_MARGIN } from "@/constants/theme";
import { useAccountQuery } from "@/hooks/account-queries";
import { useTheme } from "@/hooks/use-theme";
import type { ScreenProps } from "@/lib/routes";

import { PaywallHero } from "./paywall-hero";
import { PlanConfirmation } from "./plans/plan-confirmation";
import { PlanOfferPanel } from "./plans/plan-offer-panel";
import { useEntitlementSync } from "./use-entitlement-sync";

/** The cached plan can have expired, so only a response from after the paywall opened confirms one. */
function useIsPlanConfirmed(): boolean {
  const { data: account, isSuccess, isFetchedAfterMount } = useAccountQuery();
  return isSuccess && isFetchedAfterMount && account.entitlement.active;
}

export function PaywallScreen({ navigation, route }: ScreenProps<"Paywall">): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isPlanConfirmed = useIsPlanConfirmed();
  // The store can have renewed the plan since the last foreground.
  useEntitlementSync();
  return (
    <Screen edges={["bottom"]}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <PaywallHero isPlanConfirmed={isPlanConfirmed} />
        <View style={[styles.panel, { backgroundColor: colors.screenBackground }]}>
          {isPlanConfirmed ? <PlanConfirmation nextAction={route.params.nextAction} /> : <PlanOfferPanel />}
        </View>
      </ScrollView>
      <IconButton
        icon="close"
        label="Close"
        variant="raised"
        onPress={navigation.goBack}
        style={[styles.closeButton, { top: insets.top + 12 }]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  panel: {
    gap: 12,
    marginTop: -RADII.sheet,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    paddingHorizontal: 20,
    paddingTop: 18,
  },
  closeButton: { position: "absolute", left: SCREEN_MARGIN },
});
