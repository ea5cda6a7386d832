import { screen } from "expo-router/testing-library";

import { createGame } from "../../../dev/inMemoryApi/factories";
import { pressButton, pressControl } from "../../support/controls";
import { listRequests, renderForm, typeText } from "../../support/forms";

function renderEditForm(fields = {}) {
  return renderForm("/game/game-1/edit", { games: [createGame({ role: "organizing", ...fields })] });
}

it.each([
  ["in three hours", "2027-06-01T16:00:00Z"],
  ["in five minutes", "2027-06-01T13:05:20Z"]
])("sends only the changed notes of a game that starts %s", async (_description, startAt) => {
  const { api } = await renderEditForm({ startAt });
  await typeText("Notes (optional)", "By the fountain");

  await pressButton("Save changes");

  expect(listRequests(api, "PATCH", "/games/game-1").map(({ body }) => body)).toEqual([
    { notes: "By the fountain" }
  ]);
});

it("does not move the pitch when the picker is confirmed untouched", async () => {
  const { api } = await renderEditForm();
  await pressButton(/Place Sathonay/);
  await pressButton("Use this pitch");

  await pressButton("Save changes");

  expect(listRequests(api, "PATCH", "/games/game-1").map(({ body }) => body)).toEqual([{}]);
});

it("does not go below the seats that are taken", async () => {
  await renderEditForm({ players: [{ id: "user-fanny", displayName: "Fanny", guestCount: 2 }] });

  await pressControl("radio", "Singles");

  expect(screen.getByText("No seat left free")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Players: one fewer" })).toBeDisabled();
});

it.each([
  [{ role: "joined" }, "Only its organizer can change it."],
  [{ status: "cancelled" }, "It has been cancelled."],
  [{ status: "past" }, "It has already started."]
])("explains why a game with %j cannot be edited", async (fields, expected) => {
  await renderEditForm(fields);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it("offers Retry when the game cannot be loaded", async () => {
  await renderForm("/game/unknown/edit");

  expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
});
