import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { DehydratedState, Query } from "@tanstack/react-query";
import type { PersistedClient, PersistQueryClientProviderProps } from "@tanstack/react-query-persist-client";

import { hasErrorStatus } from "./errors";
import { accountKeys } from "./queryKeys";

type StoredQuery = DehydratedState["queries"][number];

/** Raise it when a cached response changes shape: the old cache is then discarded and loaded again. */
const CACHE_VERSION = "1";
/** Under the longest delay that `setTimeout` accepts, which is what `gcTime` relies on. */
const MAX_AGE_MS = 21 * 24 * 60 * 60 * 1000;
/** Android cannot read back an AsyncStorage value of over 2 MB. */
export const MAX_CACHE_CHARACTERS = 1_200_000;

/** Spread into the options of a query whose last result must show after an offline start. */
export const offlineQueryOptions = { gcTime: MAX_AGE_MS, meta: { isKeptOffline: true } };

function isKeptOffline({ meta, state }: Query): boolean {
  return meta?.isKeptOffline === true && state.data !== undefined && !hasErrorStatus(state.error, 404);
}

function compareByPriority(first: StoredQuery, second: StoredQuery): number {
  const isAccountData = (query: StoredQuery) => Number(query.queryKey[0] === accountKeys.all[0]);
  return (
    isAccountData(second) - isAccountData(first) || second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

/** Keeps the account's data first, then the most recent results that fit. */
export function selectQueriesToStore(queries: StoredQuery[]): StoredQuery[] {
  const selectedQueries: StoredQuery[] = [];
  let characterCount = 0;
  for (const query of [...queries].sort(compareByPriority)) {
    // The data is stored without the failure of a later refetch, and is refetched after the next start.
    const state = { ...query.state, status: "success" as const, error: null, isInvalidated: true };
    const storedQuery = { ...query, state, promise: undefined };
    const queryLength = JSON.stringify(storedQuery).length;
    if (characterCount + queryLength > MAX_CACHE_CHARACTERS) continue;
    characterCount += queryLength;
    selectedQueries.push(storedQuery);
  }
  return selectedQueries;
}

function serializeCache(client: PersistedClient): string {
  const queries = selectQueriesToStore(client.clientState.queries);
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export function createPersistOptions(): PersistQueryClientProviderProps["persistOptions"] {
  return {
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: "cochonnet.offlineCache",
      serialize: serializeCache
    }),
    buster: CACHE_VERSION,
    maxAge: MAX_AGE_MS,
    dehydrateOptions: { shouldDehydrateQuery: isKeptOffline },
    hydrateOptions: { defaultOptions: { queries: { gcTime: MAX_AGE_MS } } }
  };
}
