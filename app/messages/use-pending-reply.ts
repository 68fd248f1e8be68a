import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useServices } from "@/hooks/use-services";
import { isClientError, ServerError } from "@/lib/api/request-errors";
import type { AppServices } from "@/lib/app-services";
import type { ReplyText } from "@/shared/api/messages";
import { MINUTE_MS } from "@/shared/durations";

import { cacheMessages, useThread } from "./message-queries";
import { readReplyStream, type ReplyProgress } from "./read-reply-stream";

const FIRST_RETRY_DELAY_MS = 1_000;
const RETRY_DELAY_FACTOR = 3;

function getReplyQueryKey(messageId: string | undefined): unknown[] {
  return ["message-reply", messageId];
}

async function receiveReply(
  { api, queryClient }: AppServices,
  messageId: string,
  signal: AbortSignal,
): Promise<ReplyText | null> {
  const queryKey = getReplyQueryKey(messageId);

  function cacheProgress(event: ReplyProgress): void {
    if (event.type === "text") {
      queryClient.setQueryData<ReplyText>(queryKey, event);
    } else {
      void cacheMessages(queryClient, event.type === "done" ? [event.message, event.reply] : [event.message]);
    }
  }

  try {
    await readReplyStream(api, messageId, { signal, onProgress: cacheProgress });
  } catch (error) {
    // The server has discarded this attempt's text. After a network error it still completes the same reply.
    if (error instanceof ServerError) {
      queryClient.setQueryData(queryKey, null);
    }
    throw error;
  }
  return queryClient.getQueryData<ReplyText>(queryKey) ?? null;
}

/** Streams the reply to the oldest unanswered message, and retries until it is in the thread. `data` is the text so far. */
export function usePendingReply(): UseQueryResult<ReplyText | null> {
  const services = useServices();
  const messageId = useThread().data?.find((message) => message.isAwaitingReply)?.id;
  return useQuery({
    queryKey: getReplyQueryKey(messageId),
    queryFn: messageId ? ({ signal }) => receiveReply(services, messageId, signal) : skipToken,
    retry: (_failureCount, error) => !isClientError(error),
    retryDelay: (failureCount) => Math.min(MINUTE_MS, FIRST_RETRY_DELAY_MS * RETRY_DELAY_FACTOR ** failureCount),
    // A static query is not restarted by `invalidateQueries`.
    staleTime: "static",
    gcTime: 0,
  });
}
