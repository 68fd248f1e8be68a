import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { SCHEDULE_QUERY_KEY } from "@/app/schedule/schedule-queries";
import { useServices } from "@/hooks/use-services";
import { type Ring, type RingingStatus, ringingStatusSchema, ringSchema } from "@/shared/api/ringing";

const POLL_INTERVAL_MS = 2_000;

/** Asks whether a call is ringing: on each foreground, when the next call is due, and then until it has started. */
export function useRingingStatus(): UseQueryResult<RingingStatus> {
  const { api } = useServices();
  return useQuery({
    queryKey: [...SCHEDULE_QUERY_KEY, "ringing-status"],
    queryFn: ({ signal }) => api.requestJson("GET", "/calls/ringing", ringingStatusSchema, { signal }),
    staleTime: 0,
    gcTime: 0,
    refetchInterval: ({ state }) => {
      const nextCallInMs = state.data?.nextCallInMs ?? null;
      return nextCallInMs === null ? false : Math.max(nextCallInMs, POLL_INTERVAL_MS);
    },
  });
}

/** Polls while the call rings, since another device can answer it. */
export function useRing(callId: string): UseQueryResult<Ring> {
  const { api } = useServices();
  return useQuery({
    queryKey: ["ring", callId],
    queryFn: ({ signal }) => api.requestJson("GET", `/calls/${callId}/ring`, ringSchema, { signal }),
    // A cached response would ring again when the alert is opened late.
    staleTime: 0,
    gcTime: 0,
    refetchInterval: ({ state }) => (state.data?.call.state === "ringing" ? POLL_INTERVAL_MS : false),
  });
}

/** A failure needs no message: the ring then ends as missed. */
export function useDeclineRing(): UseMutationResult<unknown, Error, string> {
  const { api } = useServices();
  return useMutation({ mutationFn: (callId) => api.sendRequest("POST", `/calls/${callId}/decline`) });
}

export function useSnoozeRing(): UseMutationResult<unknown, Error, string> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (callId) => api.sendRequest("POST", `/calls/${callId}/snooze`),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: SCHEDULE_QUERY_KEY }),
  });
}
