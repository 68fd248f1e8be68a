import { useIsFocused } from "@react-navigation/native";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useServices } from "@/hooks/use-services";
import { PERSISTED_QUERY_META } from "@/lib/query-client";
import { type Statistics, statisticsSchema } from "@/shared/api/account";

export function useStatistics(): UseQueryResult<Statistics> {
  const { api } = useServices();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: ["statistics"],
    queryFn: ({ signal }) => api.requestJson("GET", "/me/statistics", statisticsSchema, { signal }),
    // Other screens change these counts, so they reload whenever the tab regains focus.
    enabled: isFocused,
    staleTime: 0,
    meta: PERSISTED_QUERY_META,
  });
}
