import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import { PERSISTED_QUERY_META } from "@/lib/query-client";
import { type Account, accountSchema, type AccountUpdate } from "@/shared/api/account";

import { useServices } from "./use-services";
import { useSessionState } from "./use-session-state";

export const ACCOUNT_QUERY_KEY = ["account"];
const MILESTONE_POLL_INTERVAL_MS = 2_000;

/** Screens after onboarding use `useLearner`, which is never loading. */
export function useAccountQuery(): UseQueryResult<Account> {
  const { api } = useServices();
  const { status } = useSessionState();
  return useQuery({
    queryKey: ACCOUNT_QUERY_KEY,
    queryFn: ({ signal }) => api.requestJson("GET", "/me", accountSchema, { signal }),
    enabled: status === "signed_in",
    staleTime: 0,
    refetchInterval: (query) => (query.state.data?.goal?.hasPendingMilestones ? MILESTONE_POLL_INTERVAL_MS : false),
    meta: PERSISTED_QUERY_META,
  });
}

/** Merges fields from a response into the cached account. It cancels a load in progress, which could predate them. */
export async function cacheAccount(queryClient: QueryClient, fields: Partial<Account>): Promise<void> {
  await queryClient.cancelQueries({ queryKey: ACCOUNT_QUERY_KEY });
  queryClient.setQueryData<Account>(ACCOUNT_QUERY_KEY, (account) => account && { ...account, ...fields });
}

export function useUpdateAccount(): UseMutationResult<Account, Error, AccountUpdate> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (body) => api.requestJson("PATCH", "/me", accountSchema, { body }),
    onSuccess: (account) => cacheAccount(queryClient, account),
  });
}
