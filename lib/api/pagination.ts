import type { UseInfiniteQueryResult } from "@tanstack/react-query";

export const FIRST_PAGE_CURSOR = "";

/** The options of an infinite query whose route returns a `nextCursor` with each page. */
export const CURSOR_PAGINATION = {
  initialPageParam: FIRST_PAGE_CURSOR,
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
};

export function buildPagePath(path: string, cursor: string, filters: Record<string, string> = {}): string {
  const query = new URLSearchParams(cursor === FIRST_PAGE_CURSOR ? filters : { ...filters, cursor }).toString();
  return query === "" ? path : `${path}?${query}`;
}

/** A list can report its end several times, and each `fetchNextPage` would restart the request. */
export function loadNextPage(query: UseInfiniteQueryResult): void {
  if (query.hasNextPage && !query.isFetchingNextPage) {
    void query.fetchNextPage();
  }
}
