import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Banner } from "@/components/banner";
import { OfflineBanner } from "@/components/offline-banner";
import { SCREEN_MARGIN } from "@/constants/theme";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useIsOffline } from "@/hooks/use-is-offline";
import { useLearner } from "@/hooks/use-learner";
import { hasTutorAccess } from "@/shared/api/entitlement";

/** Says why a message would not be sent now: no connection, or no plan. */
export function MessagesBanner(): ReactElement {
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const { tutor, entitlement } = useLearner();
  if (isOffline || hasTutorAccess(entitlement)) {
    return <OfflineBanner description="Your texts will send when you reconnect." style={styles.banner} />;
  }
  return (
    <Banner
      tone="brand"
      icon="lock"
      title={`Keep texting ${tutor.name}`}
      description="Messages need a plan."
      action={{ label: "See plans", onPress: () => navigation.navigate("Paywall", {}) }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SCREEN_MARGIN, marginVertical: 8 },
});
