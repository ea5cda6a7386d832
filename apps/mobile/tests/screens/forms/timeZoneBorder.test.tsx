import { screen } from "expo-router/testing-library";

import { defineRoute } from "../../../dev/inMemoryApi/defineRoute";
import { createGame, createTournament } from "../../../dev/inMemoryApi/factories";
import { pressButton } from "../../support/controls";
import { listRequests, pickKnownPitch, renderForm, typeText } from "../../support/forms";

// In every test the form estimates Europe/Paris, and the server answers with another zone.

it.each([
  ["Europe/Lisbon", ["2027-06-02T16:00:00.000Z", "2027-06-02T17:00:00.000Z"]],
  ["Europe/Zurich", ["2027-06-02T16:00:00.000Z"]]
])("posts 18:00 at a pitch in %s by sending %j with one key", async (timeZone, expectedStarts) => {
  const { api } = await renderForm("/post-game", { games: [createGame()] });
  api.overrideRoute(defineRoute("post", "/games", ({ body }) => createGame({ ...body, timeZone })));
  await pickKnownPitch();

  await pressButton("Post game");
  await screen.findByTestId("detail-content");

  const requests = listRequests(api, "POST", "/games");
  expect(requests.map(({ body }) => body.startAt)).toEqual(expectedStarts);
  expect(new Set(requests.map(({ headers }) => headers.get("Idempotency-Key"))).size).toBe(1);
});

it("keeps 18:00 for an edited game", async () => {
  const { api } = await renderForm("/game/game-1/edit", { games: [createGame({ role: "organizing" })] });
  await typeText("Notes (optional)", "By the river");
  api.state.games[0].timeZone = "Europe/Lisbon";

  await pressButton("Save changes");
  await screen.findByText("Changes saved.");

  expect(api.state.games).toMatchObject([{ startAt: "2027-06-01T17:00:00.000Z" }]);
});

it("keeps 14:00 for an edited tournament", async () => {
  const tournaments = [createTournament({ role: "organizing" })];
  const { api } = await renderForm("/tournament/tournament-1/edit", { tournaments });
  await typeText("Name", "Coupe de la frontière");
  api.state.tournaments[0].timeZone = "Europe/Lisbon";

  await pressButton("Save changes");
  await screen.findByText("Changes saved.");

  expect(api.state.tournaments).toMatchObject([{ startAt: "2027-06-12T13:00:00.000Z" }]);
});
