import { getResponseData, type Api, type Schemas } from "./client";
import type { GameDetail } from "./games";

/** With `weekCount` above 1, resolves to the first of the games. */
export function postGame(
  { client }: Api,
  body: Schemas["GameCreate"],
  idempotencyKey: string
): Promise<GameDetail> {
  const params = { header: { "Idempotency-Key": idempotencyKey } };
  return getResponseData(client.POST("/games", { params, body }));
}

export function updateGame(
  { client }: Api,
  gameId: string,
  body: Schemas["GameUpdate"]
): Promise<GameDetail> {
  return getResponseData(client.PATCH("/games/{game_id}", { params: { path: { game_id: gameId } }, body }));
}
