import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useServices } from "@/hooks/use-services";
import { PERSISTED_QUERY_META } from "@/lib/query-client";
import { type Schedule, scheduleSchema, type Slot } from "@/shared/api/schedule";

/** The prefix of every query whose response depends on when the next call is due. */
export const SCHEDULE_QUERY_KEY = ["schedule"];
export const SLOTS_QUERY_KEY = [...SCHEDULE_QUERY_KEY, "slots"];

export function useSchedule(): UseQueryResult<Schedule> {
  const { api } = useServices();
  return useQuery({
    queryKey: SLOTS_QUERY_KEY,
    queryFn: ({ signal }) => api.requestJson("GET", "/schedule", scheduleSchema, { signal }),
    meta: PERSISTED_QUERY_META,
  });
}

/** Replaces all slots. Saves run one after another, so the latest one wins. */
export function useSaveSchedule(): UseMutationResult<Schedule, Error, Slot[]> {
  const { api, queryClient } = useServices();
  return useMutation({
    scope: { id: "schedule" },
    mutationFn: (slots) => api.requestJson("PUT", "/schedule", scheduleSchema, { body: { slots } }),
    onSuccess: (schedule) => {
      queryClient.setQueryData(SLOTS_QUERY_KEY, schedule);
      void queryClient.invalidateQueries({ queryKey: SCHEDULE_QUERY_KEY });
    },
  });
}

export function useTestRing(): UseMutationResult<unknown, Error, void> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: () => api.sendRequest("POST", "/test-ring"),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: SCHEDULE_QUERY_KEY }),
  });
}
