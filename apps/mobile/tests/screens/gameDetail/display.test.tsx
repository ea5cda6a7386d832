import { act, screen } from "expo-router/testing-library";

import { useSavedPlacesStore } from "@/stores/savedPlacesStore";

import { createInMemoryApi } from "../../../dev/inMemoryApi/createInMemoryApi";
import { createGame } from "../../../dev/inMemoryApi/factories";
import { setDeviceLocale } from "../../support/deviceLocale";
import { pressButton } from "../../support/controls";
import { advanceTime, renderApp } from "../../support/renderApp";
import { renderGame } from "./renderGame";

it.each([
  "Place Sathonay",
  "Place Sathonay, Lyon",
  "Today, 18:00",
  "In 3 hours",
  "Doubles",
  "2/4",
  "Karim",
  "Bring water"
])("shows %s to a visitor", async (text) => {
  await renderGame({ notes: "Bring water" }, { isSignedIn: false });

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

it("shows the start in the pitch's time zone, with a hint", async () => {
  await renderGame({ startAt: "2027-06-12T11:00:00Z", timeZone: "Asia/Bangkok" });

  expect(await screen.findByText(/12 June, 18:00/)).toBeOnTheScreen();
  expect(screen.getByText(/Local time at the pitch \(UTC\+7\)/)).toBeOnTheScreen();
});

it("shows the distance from the selected place", async () => {
  const home = { id: "home", label: "Home", address: "Lyon", lat: 45.7799, lng: 4.8303 };

  await renderGame(
    {},
    { arrangeStores: () => useSavedPlacesStore.setState({ places: [home], selectedPlaceId: "home" }) }
  );

  expect(await screen.findByText("1.2 km from Home")).toBeOnTheScreen();
});

it("follows a French device", async () => {
  setDeviceLocale("fr-FR");

  await renderGame();

  expect(await screen.findByRole("button", { name: "Rejoindre la partie" })).toBeOnTheScreen();
});

it("shows a cancelled game's reason in place of Join", async () => {
  await renderGame({ status: "cancelled", cancelReason: "Rain" });

  expect(await screen.findByText("“Rain”")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Join this game" })).toBeNull();
});

it("withdraws Join when the start passes while the screen is open", async () => {
  await renderGame({ startAt: "2027-06-01T13:00:45Z" });
  await screen.findByRole("button", { name: "Join this game" });

  await advanceTime(60_000);

  expect(screen.getByText("The start time has passed")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Join this game" })).toBeNull();
});

it("leads from an unknown game to the map", async () => {
  await renderApp({ url: "/game/unknown" });

  await pressButton("Open the map");

  expect(screen).toHavePathname("/");
});

it("offers Retry after a server error", async () => {
  const api = createInMemoryApi();
  api.refuse("get", "/games/{game_id}", { status: 500, code: "internal_error" });
  await renderApp({ url: "/game/game-1", api });

  await advanceTime(2_000);

  expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
});

it("loads a game that was opened offline once the connection is back", async () => {
  const api = createInMemoryApi({ games: [createGame()] });
  api.setReachable(false);
  await renderApp({ url: "/game/game-1", api });
  await screen.findByText("You are offline");

  await act(async () => api.setReachable(true));

  expect(await screen.findByText("Today, 18:00")).toBeOnTheScreen();
});
