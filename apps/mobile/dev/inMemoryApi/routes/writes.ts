import type { GameDetail } from "@/api/games";
import type { TournamentDetail } from "@/api/tournaments";

import { defineRoute } from "../defineRoute";
import { createGame, createTournament } from "../factories";
import { findGame } from "./games";
import { findTournament } from "./tournaments";

const NUMBER_PARTS = ["lat", "lng", "entryFee"];

async function readTournamentFields(request: Request): Promise<Partial<TournamentDetail>> {
  // React Native's FormData type lacks the iterator that the class has at run time.
  const formData = (await request.formData()) as unknown as Iterable<[string, string | Blob]>;
  const { poster, removePoster, licenceRequired, ...parts } = Object.fromEntries(formData);
  const entries = Object.entries(parts).map(([name, value]) => [
    name,
    NUMBER_PARTS.includes(name) ? Number(value) : value
  ]);
  return {
    ...(Object.fromEntries(entries) as Partial<TournamentDetail>),
    ...(licenceRequired && { licenceRequired: licenceRequired === "true" }),
    ...(poster && { posterUrl: "/posters/uploaded.jpg" }),
    ...(removePoster === "true" && { posterUrl: null })
  };
}

export const writesRoutes = [
  defineRoute("post", "/games", ({ state, body: { guestCount = 0, weekCount, ...fields } }) => {
    const players = [{ id: state.profile.id, displayName: state.profile.displayName, guestCount }];
    const game = createGame({ ...fields, id: `game-${state.games.length + 1}`, players, role: "organizing" });
    state.games.push(game);
    return game;
  }),
  defineRoute("patch", "/games/{game_id}", (request): GameDetail =>
    Object.assign(findGame(request), request.body)
  ),
  defineRoute("post", "/tournaments", async ({ state, request }) => {
    const tournament = createTournament({
      ...(await readTournamentFields(request)),
      id: `tournament-${state.tournaments.length + 1}`,
      announcerId: state.profile.id,
      role: "organizing"
    });
    state.tournaments.push(tournament);
    return tournament;
  }),
  defineRoute("patch", "/tournaments/{tournament_id}", async (request) =>
    Object.assign(findTournament(request), await readTournamentFields(request.request))
  )
];
