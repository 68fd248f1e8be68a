import {
  type InfiniteData,
  type QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
} from "@tanstack/react-query";

import { useServices } from "@/hooks/use-services";
import { deleteResource } from "@/lib/api/delete-resource";
import { buildPagePath, CURSOR_PAGINATION, FIRST_PAGE_CURSOR } from "@/lib/api/pagination";
import { PERSISTED_QUERY_META } from "@/lib/query-client";
import { type PhrasePage, phrasePageSchema } from "@/shared/api/phrases";
import { matchesSearch } from "@/shared/phrase-search";
import { sanitizeLine } from "@/shared/sanitize-text";

const PHRASES_QUERY_KEY = ["phrases"];

type PhrasePages = InfiniteData<PhrasePage, string>;
export type Phrasebook = Omit<PhrasePage, "nextCursor">;

function getPhrasesQueryKey(search: string): string[] {
  return [...PHRASES_QUERY_KEY, search];
}

function joinPages({ pages }: PhrasePages): Phrasebook {
  const { totalCount = 0, duePhrases = [] } = pages[0] ?? {};
  return { phrases: pages.flatMap((page) => page.phrases), totalCount, duePhrases };
}

/** Returns undefined if the cache has no match and cannot rule one out. */
function searchCachedPhrases(queryClient: QueryClient, search: string): PhrasePages | undefined {
  const cachedPages = queryClient.getQueryData<PhrasePages>(getPhrasesQueryKey(""));
  if (!cachedPages) {
    return undefined;
  }
  const { phrases, totalCount, duePhrases } = joinPages(cachedPages);
  const matches = phrases.filter((phrase) => matchesSearch(phrase, search));
  if (matches.length === 0 && phrases.length < totalCount) {
    return undefined;
  }
  return {
    pages: [{ phrases: matches, totalCount: matches.length, duePhrases, nextCursor: null }],
    pageParams: [FIRST_PAGE_CURSOR],
  };
}

/** The server searches every page. Until it answers, and offline, the result is the matches among cached phrases. */
export function usePhrasebook(typedSearch: string): UseInfiniteQueryResult<Phrasebook> {
  const { api, queryClient } = useServices();
  const search = sanitizeLine(typedSearch);
  return useInfiniteQuery({
    queryKey: getPhrasesQueryKey(search),
    queryFn: ({ pageParam, signal }) =>
      api.requestJson("GET", buildPagePath("/phrases", pageParam, { search }), phrasePageSchema, { signal }),
    ...CURSOR_PAGINATION,
    placeholderData: () => searchCachedPhrases(queryClient, search),
    select: joinPages,
    staleTime: 0,
    ...(search === "" ? { meta: PERSISTED_QUERY_META } : { gcTime: 0 }),
  });
}

function removePhrase(page: PhrasePage, phraseId: string): PhrasePage {
  return {
    ...page,
    phrases: page.phrases.filter((phrase) => phrase.id !== phraseId),
    duePhrases: page.duePhrases.filter((phrase) => phrase.id !== phraseId),
    totalCount: page.totalCount - 1,
  };
}

export function useDeletePhrase(): UseMutationResult<void, Error, string> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (phraseId) => deleteResource(api, `/phrases/${phraseId}`),
    onSuccess: (_result, phraseId) => {
      queryClient.setQueriesData<PhrasePages>(
        { queryKey: PHRASES_QUERY_KEY },
        (data) => data && { ...data, pages: data.pages.map((page) => removePhrase(page, phraseId)) },
      );
      void queryClient.invalidateQueries({ queryKey: PHRASES_QUERY_KEY });
    },
  });
}
