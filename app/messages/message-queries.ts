import {
  type InfiniteData,
  type QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

import { useServices } from "@/hooks/use-services";
import { buildPagePath, CURSOR_PAGINATION, FIRST_PAGE_CURSOR } from "@/lib/api/pagination";
import { PERSISTED_QUERY_META } from "@/lib/query-client";
import { type Message, type MessagePage, messagePageSchema } from "@/shared/api/messages";
import { MINUTE_MS } from "@/shared/durations";

const THREAD_QUERY_KEY = ["messages"];
const EMPTY_THREAD: InfiniteData<MessagePage> = {
  pages: [{ messages: [], nextCursor: null }],
  pageParams: [FIRST_PAGE_CURSOR],
};

function listOldestFirst({ pages }: InfiniteData<MessagePage>): Message[] {
  return pages.flatMap((page) => page.messages).reverse();
}

/** The sent messages, oldest first. The next page holds older ones. */
export function useThread(): UseInfiniteQueryResult<Message[]> {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: THREAD_QUERY_KEY,
    queryFn: ({ pageParam, signal }) =>
      api.requestJson("GET", buildPagePath("/messages", pageParam), messagePageSchema, { signal }),
    ...CURSOR_PAGINATION,
    select: listOldestFirst,
    // The note for a missed call can arrive while the app is open. A refetch requests every loaded page, so the
    // interval grows with the page count.
    refetchInterval: (query) => MINUTE_MS * (query.state.data?.pages.length ?? 1),
    meta: PERSISTED_QUERY_META,
  });
}

function mergeMessages(thread: InfiniteData<MessagePage>, messages: Message[]): InfiniteData<MessagePage> {
  const cachedIds = new Set(listOldestFirst(thread).map(({ id }) => id));
  const newMessages = messages.filter(({ id }) => !cachedIds.has(id));
  const pages = thread.pages.map((page, pageIndex) => ({
    ...page,
    messages: page.messages
      .map((cachedMessage) => messages.find(({ id }) => id === cachedMessage.id) ?? cachedMessage)
      .concat(pageIndex === 0 ? newMessages : [])
      .sort((first, second) => second.seq - first.seq),
  }));
  return { ...thread, pages };
}

/** Adds `messages` to the cached thread, replacing those that it already holds. */
export async function cacheMessages(queryClient: QueryClient, messages: Message[]): Promise<void> {
  const filter = { queryKey: THREAD_QUERY_KEY };
  const needsRefetch = queryClient.isFetching(filter) > 0 || !queryClient.getQueryData(THREAD_QUERY_KEY);
  // A response that is in flight can predate `messages`, and would overwrite them.
  await queryClient.cancelQueries(filter);
  queryClient.setQueryData<InfiniteData<MessagePage>>(THREAD_QUERY_KEY, (thread = EMPTY_THREAD) =>
    mergeMessages(thread, messages),
  );
  if (needsRefetch) {
    void queryClient.invalidateQueries(filter);
  }
}
