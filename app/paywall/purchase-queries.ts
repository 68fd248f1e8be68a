import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { cacheAccount } from "@/hooks/account-queries";
import { useServices } from "@/hooks/use-services";
import type { AppServices } from "@/lib/app-services";
import { playHaptic } from "@/lib/haptics";
import type { PlanOffer, StorePurchase } from "@/lib/services/billing";
import {
  type Entitlement,
  type PaidPlan,
  type PlanLimits,
  planLimitsSchema,
  purchaseResponseSchema,
} from "@/shared/api/entitlement";

export type StoreRequest = { type: "purchase"; plan: PaidPlan } | { type: "restore" };
export type StoreOutcome = "active" | "expired" | "cancelled" | "refused" | "nothing_to_restore";

/** Sends the receipt to the server, and caches the entitlement that the server grants for it. */
export async function submitPurchase(
  { api, queryClient }: AppServices,
  { receipt }: StorePurchase,
): Promise<Entitlement> {
  const { entitlement } = await api.requestJson("POST", "/purchases", purchaseResponseSchema, { body: { receipt } });
  await cacheAccount(queryClient, { entitlement });
  return entitlement;
}

async function activatePurchase(services: AppServices, purchase: StorePurchase): Promise<StoreOutcome> {
  const { active } = await submitPurchase(services, purchase);
  return active ? "active" : "expired";
}

async function sendStoreRequest(services: AppServices, request: StoreRequest): Promise<StoreOutcome> {
  if (request.type === "restore") {
    const purchase = await services.billing.restore();
    return purchase ? activatePurchase(services, purchase) : "nothing_to_restore";
  }
  const result = await services.billing.purchase(request.plan);
  return result.status === "purchased" ? activatePurchase(services, result) : result.status;
}

export function useStoreRequest(): UseMutationResult<StoreOutcome, Error, StoreRequest> {
  const services = useServices();
  return useMutation({
    mutationFn: (request) => sendStoreRequest(services, request),
    onMutate: () => playHaptic("medium"),
  });
}

/** Prices and trial eligibility are read from the store once each time the paywall opens. */
export function usePlanOffers(): UseQueryResult<PlanOffer[]> {
  const { billing } = useServices();
  return useQuery({ queryKey: ["plan-offers"], queryFn: () => billing.getPlans(), staleTime: "static", gcTime: 0 });
}

export function usePlanLimits(): UseQueryResult<PlanLimits> {
  const { api } = useServices();
  return useQuery({
    queryKey: ["plan-limits"],
    queryFn: ({ signal }) => api.requestJson("GET", "/plan-limits", planLimitsSchema, { signal }),
  });
}
