import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useLearner } from "@/hooks/use-learner";
import { hasTutorAccess } from "@/shared/api/entitlement";

import { isRefusedForPlan } from "./outbox/outbox-entry";
import { useOutbox } from "./outbox/use-outbox";

/** Returns a function that runs `action` if the learner may send messages, and opens the paywall otherwise. */
export function usePlanGate(): (action: () => unknown) => void {
  const navigation = useAppNavigation();
  const { entitlement } = useLearner();
  return (action) => (hasTutorAccess(entitlement) ? action() : navigation.navigate("Paywall", {}));
}

/** Opens the paywall when the server refuses a queued message. It never interrupts another screen, such as a call. */
export function usePaywallOnRefusal(): void {
  const navigation = useAppNavigation();
  const { store } = useOutbox();
  useFocusEffect(
    useCallback(
      () =>
        store.subscribe((entries, previousEntries) => {
          if (entries.some(isRefusedForPlan) && !previousEntries.some(isRefusedForPlan)) {
            navigation.navigate("Paywall", {});
          }
        }),
      [navigation, store],
    ),
  );
}
