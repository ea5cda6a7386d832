import { fireEvent, screen } from "expo-router/testing-library";

import { pressButton } from "../../support/controls";
import { JOINED_GAME, ORGANIZED_GAME, renderGame } from "./renderGame";

it.each([
  ["Leave", "the organizer", ORGANIZED_GAME],
  ["Edit", "a player", JOINED_GAME],
  ["Cancel game", "a player", JOINED_GAME],
  ["Edit", "the organizer of a past game", { ...ORGANIZED_GAME, status: "past" }]
])("hides %s from %s", async (name, _viewer, fields) => {
  await renderGame(fields);

  await screen.findByText("2/4");

  expect(screen.queryByRole("button", { name })).toBeNull();
});

it("opens the edit form", async () => {
  await renderGame(ORGANIZED_GAME);

  await pressButton("Edit");

  expect(screen).toHavePathname("/game/game-1/edit");
});

it("posts a past game again", async () => {
  await renderGame({ ...ORGANIZED_GAME, status: "past" });

  await pressButton("Post again");

  expect(screen).toHavePathnameWithParams("/post-game?copyFrom=game-1");
});

it("cancels the game with a reason", async () => {
  await renderGame(ORGANIZED_GAME);

  await pressButton("Cancel game");
  fireEvent.changeText(screen.getByLabelText("Reason (optional)"), " Rain ");
  await pressButton("Yes, cancel it");

  expect(await screen.findByText("“Rain”")).toBeOnTheScreen();
});

it("keeps the typed reason when the cancellation fails", async () => {
  const { api } = await renderGame(ORGANIZED_GAME);
  api.refuse("post", "/games/{game_id}/cancel", { status: 500, code: "unknown" });

  await pressButton("Cancel game");
  fireEvent.changeText(screen.getByLabelText("Reason (optional)"), "Rain");
  await pressButton("Yes, cancel it");

  expect(await screen.findByText("Something went wrong. Please try again.")).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Rain")).toBeOnTheScreen();
});

it("removes a player once confirmed", async () => {
  await renderGame(ORGANIZED_GAME);

  await pressButton("Karim");
  await pressButton("Remove from the game");
  await pressButton("Remove");

  expect(await screen.findByText("1/4")).toBeOnTheScreen();
});

it("does not offer a player the removal of another", async () => {
  await renderGame();

  await pressButton("Karim");

  expect(screen.getByText("Report this player")).toBeOnTheScreen();
  expect(screen.queryByText("Remove from the game")).toBeNull();
});
