import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef } from "react";

import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useLearner } from "@/hooks/use-learner";

import { type StoreOutcome, type StoreRequest, useStoreRequest } from "./purchase-queries";

export type Checkout = {
  /** Sends `request` to the store. A guest signs in first, and the request follows. */
  startCheckout(request: StoreRequest): void;
  pendingRequest: StoreRequest | undefined;
  outcome: StoreOutcome | undefined;
  error: Error | null;
};

export function useCheckout(): Checkout {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const { user, entitlement } = useLearner();
  const { mutate: sendRequest, isPending, variables, data: outcome, error } = useStoreRequest();
  const deferredRequestRef = useRef<StoreRequest>(undefined);

  // The account that the guest signs in to can already have a plan, and must not be charged for another.
  const canResume = isFocused && !user.isGuest && !entitlement.active;
  useEffect(() => {
    if (canResume && deferredRequestRef.current) {
      sendRequest(deferredRequestRef.current);
      deferredRequestRef.current = undefined;
    }
  }, [canResume, sendRequest]);

  function startCheckout(request: StoreRequest): void {
    if (user.isGuest) {
      deferredRequestRef.current = request;
      navigation.navigate("SignIn");
    } else if (!isPending) {
      sendRequest(request);
    }
  }

  return { startCheckout, pendingRequest: isPending ? variables : undefined, outcome, error };
}
