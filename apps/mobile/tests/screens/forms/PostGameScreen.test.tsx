import { act, screen } from "expo-router/testing-library";

import { defineRoute } from "../../../dev/inMemoryApi/defineRoute";
import { createGame } from "../../../dev/inMemoryApi/factories";
import { pressButton, pressControl } from "../../support/controls";
import { listRequests, pickKnownPitch, renderForm, typeText } from "../../support/forms";

async function renderFilledForm(options = {}) {
  const view = await renderForm("/post-game", options);
  await pickKnownPitch();
  await typeText("Notes (optional)", "Spare boules ");
  return view;
}

it("posts a doubles game for tomorrow at 18:00 by default", async () => {
  const { api } = await renderFilledForm();

  await pressButton("Post game");

  expect(listRequests(api, "POST", "/games").map(({ body }) => body)).toEqual([
    {
      pitchName: "Clos Jouve",
      address: "Boulevard de la Croix-Rousse, Lyon",
      lat: 45.766,
      lng: 4.834,
      startAt: "2027-06-02T16:00:00.000Z",
      format: "doubles",
      totalPlayers: 4,
      guestCount: 0,
      weekCount: 1,
      notes: "Spare boules"
    }
  ]);
});

it("opens the posted game without asking to discard", async () => {
  await renderFilledForm();

  await pressButton("Post game");
  await screen.findByTestId("detail-content");

  expect(screen).toHavePathname("/game/game-1");
});

it("completes the post of a visitor after sign-in", async () => {
  const { api } = await renderFilledForm({ isSignedIn: false });

  await pressButton("Post game");
  await pressButton("Continue as Fanny");
  await screen.findByTestId("detail-content");

  expect(api.state.games).toMatchObject([{ notes: "Spare boules" }]);
});

it("asks for the pitch before asking a visitor to sign in", async () => {
  await renderForm("/post-game", { isSignedIn: false });

  await pressButton("Post game");

  expect(screen.getByText("Say where it takes place.")).toBeOnTheScreen();
  expect(screen).toHavePathname("/post-game");
});

it.each([
  ["Singles", "You and 1 more"],
  ["Triples", "You and 5 more"],
  ["Mêlée", "You and 7 more"],
  ["Other", "You and 3 more"]
])("suggests the player count of %s", async (format, expected) => {
  await renderForm("/post-game");

  await pressControl("radio", format);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it("keeps the seats of guests when a smaller format is chosen", async () => {
  const { api } = await renderFilledForm();
  await pressButton("Guests: one more");
  await pressButton("Guests: one more");

  await pressControl("radio", "Singles");
  await pressButton("Post game");

  expect(api.state.games).toMatchObject([{ totalPlayers: 3, takenSeats: 3 }]);
});

it("posts the chosen number of weekly games", async () => {
  const { api } = await renderFilledForm();

  await pressControl("switch", "Repeat every week");
  await pressButton("Weeks: one more");
  await pressButton("Post 5 games");

  expect(listRequests(api, "POST", "/games")).toMatchObject([{ body: { weekCount: 5 } }]);
});

it("refuses notes over the limit without cutting them", async () => {
  await renderFilledForm();
  await typeText("Notes (optional)", "a".repeat(301));

  await pressButton("Post game");

  expect(screen.getByText("This is too long. Please shorten it. (301 / 300)")).toBeOnTheScreen();
});

it("shows a field error of the server beside its field", async () => {
  const { api } = await renderFilledForm();
  const fieldErrors = [{ field: "startAt", code: "start_too_soon", message: "startAt is too soon" }];
  api.refuse("post", "/games", { status: 422, code: "invalid_request", fieldErrors });

  await pressButton("Post game");

  expect(await screen.findByText("The start time must be at least 15 minutes from now.")).toBeOnTheScreen();
});

it("keeps the typed text and shows a toast when the server fails", async () => {
  const { api } = await renderFilledForm();
  api.refuse("post", "/games", { status: 503, code: "database_unavailable" });

  await pressButton("Post game");

  expect(await screen.findByText(/cannot be reached/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Spare boules ")).toBeOnTheScreen();
});

it("retries with the same idempotency key", async () => {
  const { api } = await renderFilledForm();
  api.refuse("post", "/games", { status: 504, code: "unknown" });

  await pressButton("Post game");
  await pressButton("Post game");

  const keys = listRequests(api, "POST", "/games").map(({ headers }) => headers.get("Idempotency-Key"));
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

it("signs in again and completes when the session has expired", async () => {
  const { api } = await renderFilledForm({ games: [createGame()] });
  api.refuse("post", "/games", { status: 401, code: "unauthorized" });
  await pressButton("Post game");
  api.overrideRoute(defineRoute("post", "/games", () => createGame()));

  await pressButton("Continue as Fanny");
  await screen.findByTestId("detail-content");

  expect(screen).toHavePathname("/game/game-1");
});

it("disables posting while offline and says why", async () => {
  const { api } = await renderFilledForm();

  act(() => api.setReachable(false));

  expect(screen.getByRole("button", { name: "Post game" })).toBeDisabled();
  expect(screen.getByText(/What you typed stays here/)).toBeOnTheScreen();
});

it("prefills a copy of a past game for the next week", async () => {
  const pastGame = createGame({
    startAt: "2027-05-20T08:30:00Z",
    status: "past",
    format: "triples",
    totalPlayers: 6
  });
  const { api } = await renderForm("/post-game?copyFrom=game-1", { games: [pastGame] });

  await pressButton("Post game");

  expect(api.state.games[1]).toMatchObject({
    pitchName: "Place Sathonay",
    startAt: "2027-06-03T08:30:00.000Z",
    format: "triples",
    totalPlayers: 6
  });
});
