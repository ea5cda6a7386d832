import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { createGameDetailQuery, type GameDetail } from "@/api/games";
import { useLiveUpdates } from "@/hooks/live/useLiveUpdates";
import { useApi } from "@/providers/ServicesProvider";

/** The game, kept current by live updates and available offline. */
export function useGameDetail(gameId: string): UseQueryResult<GameDetail> {
  const query = useQuery(createGameDetailQuery(useApi(), gameId));
  // Only an id from the server is subscribed: the socket closes on a malformed one from a link.
  useLiveUpdates({ gameIds: query.data ? [query.data.id] : [] });
  return query;
}
