import { useQueryClient } from "@tanstack/react-query";

import { updateCachedAgenda } from "@/api/agenda";
import type { GameDetail } from "@/api/games";
import { gameKeys, invalidateListings, tournamentKeys } from "@/api/queryKeys";
import type { TournamentDetail } from "@/api/tournaments";

/** Caches the detail that a write answered with, and refreshes the map and the agenda. */
export function useStoreSavedItem(kind: "game" | "tournament") {
  const queryClient = useQueryClient();
  const keys = kind === "game" ? gameKeys : tournamentKeys;
  return (item: GameDetail | TournamentDetail) => {
    queryClient.setQueryData(keys.detail(item.id), item);
    updateCachedAgenda(queryClient, item);
    invalidateListings(queryClient);
    return item;
  };
}
