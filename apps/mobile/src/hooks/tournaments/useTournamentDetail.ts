import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { createTournamentDetailQuery, type TournamentDetail } from "@/api/tournaments";
import { useLiveUpdates } from "@/hooks/live/useLiveUpdates";
import { useApi } from "@/providers/ServicesProvider";

/** The tournament, kept current by live updates and available offline. */
export function useTournamentDetail(tournamentId: string): UseQueryResult<TournamentDetail> {
  const query = useQuery(createTournamentDetailQuery(useApi(), tournamentId));
  useLiveUpdates({ tournamentIds: query.data ? [query.data.id] : [] });
  return query;
}
