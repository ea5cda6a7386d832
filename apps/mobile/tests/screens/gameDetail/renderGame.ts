import { createInMemoryApi } from "../../../dev/inMemoryApi/createInMemoryApi";
import { createGame } from "../../../dev/inMemoryApi/factories";
import { renderApp } from "../../support/renderApp";

export const CAMILLE = { id: "user-camille", displayName: "Camille", guestCount: 0 };
const KARIM = { id: "user-karim", displayName: "Karim", guestCount: 0 };
/** The signed-in user. */
export const FANNY = { id: "user-fanny", displayName: "Fanny", guestCount: 0 };

export const JOINED_GAME = { players: [CAMILLE, FANNY], role: "joined" };
export const ORGANIZED_GAME = { players: [FANNY, KARIM], role: "organizing" };

/** Opens the game's link, signed in unless `options` says otherwise. */
export function renderGame(fields = {}, options = {}) {
  const api = createInMemoryApi({ games: [createGame(fields)] });
  return renderApp({ url: "/game/game-1", api, isSignedIn: true, ...options });
}
