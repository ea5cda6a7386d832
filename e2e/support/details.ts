import type { Page } from "@playwright/test";

import { createUser, readData, type Schemas, type TestUser } from "./api";
import { createGame, joinGame } from "./items";

/** A game organized by a new user "Camille" and joined by one new user for each of `playerNames`. */
export async function createGameWithPlayers(
  playerNames: string[],
  fields: Partial<Schemas["GameCreate"]> = {}
) {
  const organizer = await createUser("Camille");
  const game = await createGame(organizer, fields);
  const players: TestUser[] = [];
  for (const name of playerNames) {
    const player = await createUser(name);
    await joinGame(player, game.id);
    players.push(player);
  }
  return { game, organizer, players, path: `/game/${game.id}`, params: { path: { game_id: game.id } } };
}

/** The path of an approved tournament with a poster, from the sample data around Lyon. */
export async function findSampleTournamentPath({ client }: TestUser): Promise<string> {
  const query = { bounds: "u05", hasPoster: true, approvedOnly: true, clustered: false };
  const { tournaments } = await readData(client.GET("/tournaments", { params: { query } }));
  const tournament = tournaments.at(-1);
  if (!tournament) throw new Error("The sample data has no approved tournament with a poster in cell u05");
  return `/tournament/${tournament.id}`;
}

export function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole("button", { name, exact: true }).click();
}

/** The seat count of the open game detail, such as "2/4". */
export function getSeatCount(page: Page) {
  return page.getByTestId("detail-content").getByRole("img", { name: /seats taken/ });
}
