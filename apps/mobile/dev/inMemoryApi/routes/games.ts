import { ApiError } from "@/api/errors";
import type { GameDetail, Player } from "@/api/games";

import { defineRoute, type RouteRequest } from "../defineRoute";
import { createGame } from "../factories";

export function findGame({ state, pathValues: [gameId] }: RouteRequest): GameDetail {
  const game = state.games.find(({ id }) => id === gameId);
  if (!game)
    throw new ApiError({ status: 404, code: "game_not_found", message: `No game with id=${gameId}` });
  return game;
}

function updateGame(request: RouteRequest, fields: Partial<GameDetail>): GameDetail {
  return Object.assign(findGame(request), fields);
}

function updatePlayers(request: RouteRequest, mapPlayers: (players: Player[]) => Player[]): GameDetail {
  const game = findGame(request);
  const players = mapPlayers(game.players);
  const { playerIds, takenSeats, freeSeats, status } = createGame({
    players,
    totalPlayers: game.totalPlayers
  });
  return updateGame(request, { players, playerIds, takenSeats, freeSeats, status });
}

function removePlayer(request: RouteRequest, playerId: string | undefined): GameDetail {
  return updatePlayers(request, (players) => players.filter(({ id }) => id !== playerId));
}

export const gamesRoutes = [
  defineRoute("get", "/games/{game_id}", (request) =>
    request.isSignedIn ? findGame(request) : { ...findGame(request), role: null, waitlistPosition: null }
  ),
  defineRoute("post", "/games/{game_id}/join", (request) => {
    const { id, displayName } = request.state.profile;
    updateGame(request, { role: "joined" });
    return updatePlayers(request, (players) => [...players, { id, displayName, guestCount: 0 }]);
  }),
  defineRoute("post", "/games/{game_id}/waitlist", (request) => {
    const waitlistCount = findGame(request).waitlistCount + 1;
    return updateGame(request, { role: "waiting", waitlistCount, waitlistPosition: waitlistCount });
  }),
  defineRoute("post", "/games/{game_id}/leave", (request) => {
    updateGame(request, { role: null, waitlistPosition: null });
    return removePlayer(request, request.state.profile.id);
  }),
  defineRoute("put", "/games/{game_id}/guests", (request) =>
    updatePlayers(request, (players) =>
      players.map((player) =>
        player.id === request.state.profile.id ? { ...player, ...request.body } : player
      )
    )
  ),
  defineRoute("delete", "/games/{game_id}/players/{player_id}", (request) =>
    removePlayer(request, request.pathValues[1])
  ),
  defineRoute("post", "/games/{game_id}/cancel", (request) =>
    updateGame(request, { status: "cancelled", cancelReason: request.body?.reason ?? null })
  )
];
