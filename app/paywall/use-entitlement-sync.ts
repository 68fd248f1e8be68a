import { useQuery } from "@tanstack/react-query";

import { useLearner } from "@/hooks/use-learner";
import { useServices } from "@/hooks/use-services";

import { submitPurchase } from "./purchase-queries";

/**
 * Reports the store's active subscription to the server on mount, foreground and reconnect.
 * That delivers renewals, and a purchase whose receipt did not reach the server.
 */
export function useEntitlementSync(): void {
  const services = useServices();
  const { user } = useLearner();
  useQuery({
    queryKey: ["entitlement-sync", user.id],
    queryFn: async () => {
      const purchase = await services.billing.getEntitlement();
      return purchase && submitPurchase(services, purchase);
    },
    enabled: !user.isGuest,
    notifyOnChangeProps: [],
  });
}
