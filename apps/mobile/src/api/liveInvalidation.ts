import type { QueryClient } from "@tanstack/react-query";
import debounce from "lodash.debounce";

import type { LiveSubscription } from "@/utilities/live/mergeSubscriptions";

import type { Schemas } from "./client";
import { accountKeys, gameKeys, invalidateListings, mapKeys, tournamentKeys } from "./queryKeys";

const MAP_REFETCH_INTERVAL_MS = 800;

export interface LiveInvalidator {
  invalidateChangedItem: (event: Schemas["LiveChangeEvent"], subscription: LiveSubscription) => void;
  /** The server replays nothing, so any query may be stale after a disconnection. */
  invalidateAll: () => void;
  cancel: () => void;
}

export function createLiveInvalidator(queryClient: QueryClient): LiveInvalidator {
  // Throttled, because a wide viewport can receive many events a second.
  const invalidateMap = debounce(
    () => void queryClient.invalidateQueries({ queryKey: mapKeys.all }),
    MAP_REFETCH_INTERVAL_MS,
    { leading: true, maxWait: MAP_REFETCH_INTERVAL_MS }
  );

  return {
    invalidateChangedItem({ type, id }, { gameIds, tournamentIds }) {
      const [itemKeys, subscribedIds] =
        type === "game" ? [gameKeys, gameIds] : [tournamentKeys, tournamentIds];
      void queryClient.invalidateQueries({ queryKey: itemKeys.detail(id) });
      if (subscribedIds.includes(id)) void queryClient.invalidateQueries({ queryKey: accountKeys.agenda });
      invalidateMap();
    },
    invalidateAll() {
      void queryClient.invalidateQueries({ queryKey: gameKeys.all });
      void queryClient.invalidateQueries({ queryKey: tournamentKeys.all });
      invalidateListings(queryClient);
    },
    cancel: () => invalidateMap.cancel()
  };
}
