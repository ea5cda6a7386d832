import { MutationCache, QueryCache, QueryClient } from "@tanstack/react-query";

import type { ConnectivityService } from "@/services/connectivity/types";
import { showErrorToast } from "@/services/toast";

import { ApiError, hasErrorStatus, isServerUnreachable } from "./errors";
import { getErrorMessage } from "./getErrorMessage";
import { offlineQueryOptions } from "./offlineCache";
import { gameKeys, tournamentKeys } from "./queryKeys";

declare module "@tanstack/react-query" {
  interface Register {
    mutationMeta: {
      /** The screen shows the error itself, so no toast does. */ hasOwnErrorDisplay?: boolean;
    };
  }
}

function isRefusal(error: Error): boolean {
  return error instanceof ApiError && error.status >= 400 && error.status < 500;
}

export function createQueryClient(connectivity: ConnectivityService): QueryClient {
  function recheckIfUnreachable(error: Error): void {
    if (isServerUnreachable(error)) connectivity.recheck();
  }
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { staleTime: 30_000, retry: (failureCount, error) => !isRefusal(error) && failureCount < 1 },
      // A write is never queued: a join replayed hours later would surprise everyone.
      mutations: { networkMode: "always" }
    },
    queryCache: new QueryCache({ onError: recheckIfUnreachable }),
    mutationCache: new MutationCache({
      onError(error, _variables, _result, mutation) {
        recheckIfUnreachable(error);
        if (mutation.meta?.hasOwnErrorDisplay || hasErrorStatus(error, 401)) return;
        showErrorToast(getErrorMessage(error));
      }
    })
  });
  // Details also enter the cache from the agenda and from writes, without their own query's options.
  queryClient.setQueryDefaults(gameKeys.all, offlineQueryOptions);
  queryClient.setQueryDefaults(tournamentKeys.all, offlineQueryOptions);
  return queryClient;
}
