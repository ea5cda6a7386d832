import { act, screen } from "expo-router/testing-library";
import { Linking } from "react-native";

import { createInMemoryApi } from "../../dev/inMemoryApi/createInMemoryApi";
import { createTournament } from "../../dev/inMemoryApi/factories";
import { pressButton } from "../support/controls";
import { renderApp } from "../support/renderApp";

const POSTER = { posterUrl: "/posters/1/full.jpg", thumbnailUrl: "/posters/1/thumbnail.jpg" };

function renderTournament(fields = {}, isSignedIn = true) {
  const api = createInMemoryApi({ tournaments: [createTournament(fields)] });
  return renderApp({ url: "/tournament/tournament-1", api, isSignedIn });
}

it.each([
  [/12 June, 14:00/, {}],
  ["Triples", {}],
  ["Veterans", { category: "veterans" }],
  ["€7.50 / player", { entryFee: 7.5, entryFeeUnit: "player" }],
  ["Boulodrome municipal, Vienne, France", {}],
  ["Approved", { approved: true }],
  ["Licence required", { licenceRequired: true }],
  ["By La Boule Joyeuse", { clubName: "La Boule Joyeuse" }],
  ["3 people follow this tournament", { followerCount: 3 }],
  ["Drinks on site", { description: "Drinks on site" }]
])("shows %s to a visitor", async (text, fields) => {
  await renderTournament(fields, false);

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

it.each([
  ["Approved", { approved: false }],
  ["Call the organizer", { organizerPhone: null }],
  ["Follow", { status: "cancelled" }],
  ["Follow", { role: "organizing" }]
])("omits %s for %j", async (text, fields) => {
  await renderTournament(fields);

  await screen.findByText("Triples");

  expect(screen.queryByText(text)).toBeNull();
});

it("lets a latecomer call the organizer", async () => {
  jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await renderTournament({ status: "past" });

  await pressButton(/Call the organizer/);

  expect(Linking.openURL).toHaveBeenCalledWith("tel:+33639981234");
});

it("follows after a visitor signs in", async () => {
  await renderTournament({}, false);

  await pressButton("Follow");
  await pressButton("Continue as Fanny");

  expect(await screen.findByText("Following")).toBeOnTheScreen();
});

it("unfollows", async () => {
  await renderTournament({ role: "following" });

  await pressButton("Unfollow");

  expect(await screen.findByRole("button", { name: "Follow" })).toBeOnTheScreen();
});

it("disables Follow offline", async () => {
  const { api } = await renderTournament();
  await screen.findByText("Triples");

  await act(async () => api.setReachable(false));

  expect(screen.getByRole("button", { name: "Follow" })).toBeDisabled();
});

it("lets the announcer cancel", async () => {
  await renderTournament({ role: "organizing" });

  await pressButton("Cancel");
  await pressButton("Yes, cancel it");

  expect(await screen.findByText("This tournament was cancelled")).toBeOnTheScreen();
});

it("zooms the full-screen poster with a button", async () => {
  await renderTournament(POSTER);

  await pressButton("View the poster full screen");
  await pressButton("Zoom in");

  expect(await screen.findByRole("button", { name: "Zoom out" })).toBeOnTheScreen();
});

it("closes the full-screen poster", async () => {
  await renderTournament(POSTER);
  await pressButton("View the poster full screen");

  await pressButton("Close");

  expect(screen.queryByRole("button", { name: "Zoom in" })).toBeNull();
});
