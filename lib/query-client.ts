import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { type InfiniteData, QueryClient } from "@tanstack/react-query";
import type { PersistQueryClientProviderProps } from "@tanstack/react-query-persist-client";

import { NetworkError, ServerError } from "./api/request-errors";

/** Change this when the shape of a persisted response changes. The cache is then refetched from the server. */
const CACHE_VERSION = "1";
const MAX_SERVER_ERROR_RETRIES = 1;
const MAX_NETWORK_ERROR_RETRIES = 5;

/** The `meta` of a query that must be available offline after a restart. */
export const PERSISTED_QUERY_META = { isPersisted: true };

function shouldRetryQuery(failureCount: number, error: Error): boolean {
  if (error instanceof NetworkError) {
    // The app is now offline, so the retry waits for the connection.
    return failureCount < MAX_NETWORK_ERROR_RETRIES;
  }
  return error instanceof ServerError && error.status >= 500 && failureCount < MAX_SERVER_ERROR_RETRIES;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A garbage-collected query would also disappear from the persisted cache.
      queries: { gcTime: Infinity, staleTime: 5_000, retry: shouldRetryQuery },
      // An offline save fails at once and shows its error, instead of waiting unseen.
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === "object" && data !== null && "pageParams" in data;
}

/** Android cannot read an AsyncStorage value over 2 MB, so a paged list persists only its first page. */
function keepFirstPage(data: unknown): unknown {
  return isInfiniteData(data) ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data;
}

export function createPersistOptions(): PersistQueryClientProviderProps["persistOptions"] {
  return {
    persister: createAsyncStoragePersister({ storage: AsyncStorage, key: "query-cache", throttleTime: 250 }),
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.meta?.isPersisted === true && query.state.data !== undefined,
      // A restored mutation has no function, and would block every later mutation of its scope.
      shouldDehydrateMutation: () => false,
      serializeData: keepFirstPage,
    },
  };
}
