import {
  type InfiniteData,
  type QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import { deleteResource } from "@/lib/api/delete-resource";
import { buildPagePath, CURSOR_PAGINATION } from "@/lib/api/pagination";
import { PERSISTED_QUERY_META } from "@/lib/query-client";
import { type Call, type CallDetails, callDetailsSchema, type CallPage, callPageSchema } from "@/shared/api/calls";

import { useServices } from "./use-services";

const CALL_LIST_QUERY_KEY = ["calls", "list"];
const LAST_CALL_QUERY_KEY = ["calls", "last"];
const POLL_INTERVAL_MS = 1_000;

function getCallQueryKey(callId: string): string[] {
  return ["calls", "details", callId];
}

function isSummaryPending({ call, summary }: CallDetails): boolean {
  return call.state === "active" || summary?.isPending === true;
}

/** The server joins the audio of a call's lines into one recording after the call has ended. */
export function isRecordingPending({ call, captions }: CallDetails): boolean {
  return call.recordingKey === null && captions.some((caption) => caption.recordingOffsetMs !== null);
}

function joinPages({ pages }: InfiniteData<CallPage>): Call[] {
  return pages.flatMap((page) => page.calls);
}

/** Finished calls, newest first. */
export function useCallList(): UseInfiniteQueryResult<Call[]> {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: CALL_LIST_QUERY_KEY,
    queryFn: ({ pageParam, signal }) =>
      api.requestJson("GET", buildPagePath("/calls", pageParam), callPageSchema, { signal }),
    ...CURSOR_PAGINATION,
    select: joinPages,
    meta: PERSISTED_QUERY_META,
  });
}

/** The latest finished call, or null before the first. It is the only call whose details are persisted. */
export function useLastCall(): UseQueryResult<CallDetails | null> {
  const { api } = useServices();
  return useQuery({
    queryKey: LAST_CALL_QUERY_KEY,
    queryFn: async ({ signal }) => {
      const [call] = (await api.requestJson("GET", "/calls", callPageSchema, { signal })).calls;
      return call ? api.requestJson("GET", `/calls/${call.id}`, callDetailsSchema, { signal }) : null;
    },
    refetchInterval: ({ state: { data } }) => (data && isSummaryPending(data) ? POLL_INTERVAL_MS : false),
    meta: PERSISTED_QUERY_META,
  });
}

/** Polls until the call's summary and recording are complete. */
export function useCallDetails(callId: string): UseQueryResult<CallDetails> {
  const { api, queryClient } = useServices();
  const queryKey = getCallQueryKey(callId);
  return useQuery({
    queryKey,
    queryFn: async ({ signal }) => {
      const details = await api.requestJson("GET", `/calls/${callId}`, callDetailsSchema, { signal });
      // After a network loss the server reports `active` until the end request arrives. The local summary stays.
      return details.call.state === "active" ? (queryClient.getQueryData<CallDetails>(queryKey) ?? details) : details;
    },
    initialData: () => {
      const lastCall = queryClient.getQueryData<CallDetails | null>(LAST_CALL_QUERY_KEY);
      return lastCall?.call.id === callId ? lastCall : undefined;
    },
    initialDataUpdatedAt: 0,
    refetchInterval: ({ state: { data } }) =>
      data && (isSummaryPending(data) || isRecordingPending(data)) ? POLL_INTERVAL_MS : false,
  });
}

/** Caches a call that has just ended, so that its summary opens at once, and reloads everything that a call changes. */
export function cacheFinishedCall(queryClient: QueryClient, details: CallDetails): void {
  queryClient.setQueryData(getCallQueryKey(details.call.id), details);
  queryClient.setQueryData(LAST_CALL_QUERY_KEY, details);
  void queryClient.invalidateQueries();
}

export function useDeleteCall(): UseMutationResult<void, Error, string> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (callId) => deleteResource(api, `/calls/${callId}`),
    onSuccess: (_result, callId) => {
      queryClient.setQueryData<InfiniteData<CallPage>>(
        CALL_LIST_QUERY_KEY,
        (data) =>
          data && {
            ...data,
            pages: data.pages.map((page) => ({ ...page, calls: page.calls.filter((call) => call.id !== callId) })),
          },
      );
      void queryClient.invalidateQueries({ predicate: (query) => !query.queryKey.includes(callId) });
    },
  });
}
