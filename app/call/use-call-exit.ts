import { useEffect } from "react";

import { ACCOUNT_QUERY_KEY } from "@/hooks/account-queries";
import { cacheFinishedCall } from "@/hooks/call-queries";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useServices } from "@/hooks/use-services";

import type { CallPhase } from "./state/call-state";

/** Leaves the call screen when `phase` is one that another screen follows. */
export function useCallExit(phase: CallPhase): void {
  const navigation = useAppNavigation();
  const { queryClient } = useServices();

  useEffect(() => {
    if (phase.status === "finished") {
      cacheFinishedCall(queryClient, phase.details);
      navigation.replace("Summary", { callId: phase.details.call.id, isAfterCall: true });
    } else if (phase.status === "cancelled") {
      navigation.goBack();
    } else if (phase.status === "missed") {
      navigation.replace("IncomingCall", { callId: phase.callId });
    } else if (phase.status === "plan_required") {
      void queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
      navigation.replace("Paywall", { nextAction: "call" });
    }
  }, [navigation, phase, queryClient]);
}
