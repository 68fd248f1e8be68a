import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { useIsOffline } from "@/hooks/use-is-offline";
import { loadNextPage } from "@/lib/api/pagination";

import { ErrorBanner } from "./error-banner";
import { SkeletonRows } from "./skeleton-rows";

type NextPageFooterProps = {
  query: UseInfiniteQueryResult;
  /** Shown after the last page. */
  children?: ReactNode;
};

/** The end of a paginated list: the next page's skeleton or its error. */
export function NextPageFooter({ query, children }: NextPageFooterProps): ReactNode {
  const isOffline = useIsOffline();
  if (isOffline) {
    return null;
  }
  if (query.isFetchNextPageError) {
    return <ErrorBanner error={query.error} action={{ label: "Try again", onPress: () => loadNextPage(query) }} />;
  }
  return query.hasNextPage ? <SkeletonRows rowCount={1} hasAvatar /> : children;
}
