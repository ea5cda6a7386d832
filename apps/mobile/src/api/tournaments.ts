import { queryOptions } from "@tanstack/react-query";

import { getResponseData, type Api, type Schemas } from "./client";
import { offlineQueryOptions } from "./offlineCache";
import { tournamentKeys } from "./queryKeys";

export type TournamentPin = Schemas["TournamentPin"];
export type TournamentDetail = Schemas["TournamentDetail"];

function buildParams(tournamentId: string): { path: { tournament_id: string } } {
  return { path: { tournament_id: tournamentId } };
}

export function createTournamentDetailQuery({ client }: Api, tournamentId: string) {
  const params = buildParams(tournamentId);
  return queryOptions({
    ...offlineQueryOptions,
    queryKey: tournamentKeys.detail(tournamentId),
    queryFn: ({ signal }) => getResponseData(client.GET("/tournaments/{tournament_id}", { params, signal })),
    // No live event covers the time during which no screen showed the tournament.
    staleTime: 0
  });
}

export function followTournament({ client }: Api, tournamentId: string): Promise<TournamentDetail> {
  const params = buildParams(tournamentId);
  return getResponseData(client.POST("/tournaments/{tournament_id}/follow", { params }));
}

export function unfollowTournament({ client }: Api, tournamentId: string): Promise<TournamentDetail> {
  const params = buildParams(tournamentId);
  return getResponseData(client.POST("/tournaments/{tournament_id}/unfollow", { params }));
}

export function cancelTournament(
  { client }: Api,
  tournamentId: string,
  reason: string | null
): Promise<TournamentDetail> {
  const params = buildParams(tournamentId);
  return getResponseData(client.POST("/tournaments/{tournament_id}/cancel", { params, body: { reason } }));
}
