import { ApiError } from "@/api/errors";
import type { TournamentDetail } from "@/api/tournaments";

import { defineRoute, type RouteRequest } from "../defineRoute";

export function findTournament({ state, pathValues: [tournamentId] }: RouteRequest): TournamentDetail {
  const tournament = state.tournaments.find(({ id }) => id === tournamentId);
  if (tournament) return tournament;
  throw new ApiError({
    status: 404,
    code: "tournament_not_found",
    message: `No tournament with id=${tournamentId}`
  });
}

function updateTournament(request: RouteRequest, fields: Partial<TournamentDetail>): TournamentDetail {
  return Object.assign(findTournament(request), fields);
}

export const tournamentsRoutes = [
  defineRoute("get", "/tournaments/{tournament_id}", (request) =>
    request.isSignedIn ? findTournament(request) : { ...findTournament(request), role: null }
  ),
  defineRoute("post", "/tournaments/{tournament_id}/follow", (request) =>
    updateTournament(request, { role: "following" })
  ),
  defineRoute("post", "/tournaments/{tournament_id}/unfollow", (request) =>
    updateTournament(request, { role: null })
  ),
  defineRoute("post", "/tournaments/{tournament_id}/cancel", (request) =>
    updateTournament(request, { status: "cancelled", cancelReason: request.body?.reason ?? null })
  )
];
