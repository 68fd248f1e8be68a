import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useServices } from "@/hooks/use-services";
import { deleteResource } from "@/lib/api/delete-resource";
import { PERSISTED_QUERY_META } from "@/lib/query-client";
import { type MemoryItem, memoryItemListSchema } from "@/shared/api/memory";

const MEMORY_QUERY_KEY = ["memory-items"];

export function useMemoryItems(): UseQueryResult<MemoryItem[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: MEMORY_QUERY_KEY,
    queryFn: async ({ signal }) =>
      (await api.requestJson("GET", "/memory-items", memoryItemListSchema, { signal })).memoryItems,
    staleTime: 0,
    meta: PERSISTED_QUERY_META,
  });
}

export function useDeleteMemoryItem(): UseMutationResult<void, Error, string> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (itemId) => deleteResource(api, `/memory-items/${itemId}`),
    onSuccess: (_result, itemId) => {
      queryClient.setQueryData<MemoryItem[]>(MEMORY_QUERY_KEY, (items) => items?.filter((item) => item.id !== itemId));
      void queryClient.invalidateQueries({ queryKey: MEMORY_QUERY_KEY });
    },
  });
}
