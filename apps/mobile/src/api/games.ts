import { queryOptions } from "@tanstack/react-query";

import { getResponseData, type Api, type Schemas } from "./client";
import { offlineQueryOptions } from "./offlineCache";
import { gameKeys } from "./queryKeys";

export type GamePin = Schemas["GamePin"];
export type GameDetail = Schemas["GameDetail"];
export type Player = Schemas["Player"];

function buildParams(gameId: string): { path: { game_id: string } } {
  return { path: { game_id: gameId } };
}

export function createGameDetailQuery({ client }: Api, gameId: string) {
  return queryOptions({
    ...offlineQueryOptions,
    queryKey: gameKeys.detail(gameId),
    queryFn: ({ signal }) =>
      getResponseData(client.GET("/games/{game_id}", { params: buildParams(gameId), signal })),
    // No live event covers the time during which no screen showed the game.
    staleTime: 0
  });
}

export function joinGame({ client }: Api, gameId: string): Promise<GameDetail> {
  return getResponseData(client.POST("/games/{game_id}/join", { params: buildParams(gameId) }));
}

export function joinWaitlist({ client }: Api, gameId: string): Promise<GameDetail> {
  return getResponseData(client.POST("/games/{game_id}/waitlist", { params: buildParams(gameId) }));
}

/** Also leaves the waitlist. */
export function leaveGame({ client }: Api, gameId: string): Promise<GameDetail> {
  return getResponseData(client.POST("/games/{game_id}/leave", { params: buildParams(gameId) }));
}

export function setGuestCount({ client }: Api, gameId: string, guestCount: number): Promise<GameDetail> {
  const body = { guestCount };
  return getResponseData(client.PUT("/games/{game_id}/guests", { params: buildParams(gameId), body }));
}

export function removePlayer({ client }: Api, gameId: string, playerId: string): Promise<GameDetail> {
  const path = { game_id: gameId, player_id: playerId };
  return getResponseData(client.DELETE("/games/{game_id}/players/{player_id}", { params: { path } }));
}

export function cancelGame({ client }: Api, gameId: string, reason: string | null): Promise<GameDetail> {
  const body = { reason };
  return getResponseData(client.POST("/games/{game_id}/cancel", { params: buildParams(gameId), body }));
}
