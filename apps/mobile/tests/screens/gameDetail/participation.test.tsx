import { act, screen } from "expo-router/testing-library";

import { defineRoute } from "../../../dev/inMemoryApi/defineRoute";
import { pressButton } from "../../support/controls";
import { CAMILLE, FANNY, JOINED_GAME, renderGame } from "./renderGame";

describe("joining", () => {
  it.each(["Join this game", "Take a free seat"])("takes one tap on %s", async (buttonName) => {
    await renderGame({ totalPlayers: 3 });

    await pressButton(buttonName);

    expect(await screen.findByText("You’re in")).toBeOnTheScreen();
    expect(screen.getByText("3/3")).toBeOnTheScreen();
  });

  it("completes after a visitor signs in", async () => {
    await renderGame({}, { isSignedIn: false });

    await pressButton("Join this game");
    await pressButton("Continue as Fanny");

    expect(await screen.findByText("3/4")).toBeOnTheScreen();
  });

  it("says that the game just filled up and offers its waitlist", async () => {
    const { api } = await renderGame();
    await screen.findByText("2/4");
    api.refuse("post", "/games/{game_id}/join", { status: 409, code: "game_full" });
    api.state.games[0].freeSeats = 0;

    await pressButton("Join this game");

    expect(await screen.findByText("Game just filled up.")).toBeOnTheScreen();
    expect(await screen.findByRole("button", { name: "Join the waitlist" })).toBeOnTheScreen();
  });

  it("is disabled offline, with the reason", async () => {
    const { api } = await renderGame();
    await screen.findByText("2/4");

    await act(async () => api.setReachable(false));

    expect(screen.getByRole("button", { name: "Join this game" })).toBeDisabled();
    expect(screen.getByText("You are offline. Reconnect to do this.")).toBeOnTheScreen();
  });

  it("lets someone on the waitlist take a seat that reopened to all", async () => {
    await renderGame({ totalPlayers: 3, role: "waiting", waitlistPosition: 1 });

    await pressButton("Join");

    expect(await screen.findByText("You’re in")).toBeOnTheScreen();
  });

  it("shows progress in the Join button after a tap on a free seat", async () => {
    const { api } = await renderGame({ totalPlayers: 3 });
    api.overrideRoute(defineRoute("post", "/games/{game_id}/join", () => new Promise(() => {})));

    await pressButton("Take a free seat");

    expect(await screen.findByRole("button", { name: "Join this game", busy: true })).toBeOnTheScreen();
  });

  it("shows the position on the waitlist of a full game", async () => {
    await renderGame({ totalPlayers: 2, waitlistCount: 1 });

    await pressButton("Join the waitlist");

    expect(await screen.findByText("No. 2 in line")).toBeOnTheScreen();
  });
});

describe("leaving", () => {
  it.each([
    ["Leave the game", JOINED_GAME, "Join this game"],
    ["Leave the waitlist", { totalPlayers: 2, role: "waiting", waitlistPosition: 1 }, "Join the waitlist"]
  ])("happens once confirmed with %s", async (confirmLabel, fields, expectedAction) => {
    await renderGame(fields);

    await pressButton("Leave");
    await pressButton(confirmLabel);

    expect(await screen.findByRole("button", { name: expectedAction })).toBeOnTheScreen();
  });

  it("sends nothing when the player stays", async () => {
    const { api } = await renderGame(JOINED_GAME);

    await pressButton("Leave");
    await pressButton("Stay");

    expect(api.requests.map(({ path }) => path)).not.toContain("/games/game-1/leave");
  });
});

describe("guests", () => {
  it("show beside their host", async () => {
    await renderGame(JOINED_GAME);

    await pressButton("Bring guests");
    await pressButton("Guests: one more");
    await pressButton("Save");

    expect(await screen.findAllByText("with Fanny")).toHaveLength(2);
  });

  it("cannot exceed the free seats", async () => {
    await renderGame({ ...JOINED_GAME, totalPlayers: 3 });

    await pressButton("Bring guests");

    expect(screen.getByRole("button", { name: "Guests: one more" })).toBeDisabled();
  });

  it("can be withdrawn from a full game", async () => {
    await renderGame({ role: "joined", totalPlayers: 3, players: [CAMILLE, { ...FANNY, guestCount: 1 }] });

    await pressButton("Change my guests");
    await pressButton("Guests: one fewer");
    await pressButton("Save");

    expect(await screen.findByText("2/3")).toBeOnTheScreen();
  });
});
