import { fireEvent, screen, within } from "@testing-library/react-native";

import { createInMemoryApi } from "../../../dev/inMemoryApi/createInMemoryApi";
import { defineRoute } from "../../../dev/inMemoryApi/defineRoute";
import { createGame, createPlace, createTournament } from "../../../dev/inMemoryApi/factories";
import {
  getMapCamera,
  LYON,
  panMap,
  pressMapControl,
  renderMap,
  withinResults
} from "../../support/mapScreen";
import { advanceTime } from "../../support/renderApp";

const game = createGame();
const tournament = createTournament({ lat: 45.75, lng: 4.85 });

it("counts and lists what is in view", async () => {
  const outOfView = createGame({ id: "out-of-view", pitchName: "Bron", lng: 4.89 });

  await renderMap({ state: { games: [game, outOfView], tournaments: [tournament] } });

  expect(screen.getByRole("heading", { name: "1 game · 1 tournament" })).toBeOnTheScreen();
  expect(withinResults().getAllByRole("button")).toHaveLength(2);
});

it("opens a game from the list", async () => {
  await renderMap({ state: { games: [game] } });

  fireEvent.press(withinResults().getByText("Place Sathonay"));
  await advanceTime(100);

  expect(screen).toHavePathname("/game/game-1");
});

it("summarizes a game when its pin is pressed", async () => {
  await renderMap({ state: { games: [game] } });

  await pressMapControl("button", "Game at Place Sathonay, Today, 18:00, 2 seats free");

  expect(within(screen.getByTestId("summary")).getByText("Camille and Karim are playing")).toBeOnTheScreen();
});

it("opens a tournament from its summary", async () => {
  await renderMap({ state: { tournaments: [tournament] } });
  await pressMapControl("button", /^Tournament: Grand Prix de Vienne/);

  await pressMapControl("button", "Details");

  expect(screen).toHavePathname("/tournament/tournament-1");
});

it("closes the summary when the map is pressed", async () => {
  await renderMap({ state: { games: [game] } });
  await pressMapControl("button", /^Game at/);

  fireEvent(screen.getByTestId("map"), "mapPress", LYON);

  expect(screen.queryByTestId("summary")).toBeNull();
});

it("pans to keep a low pin above its summary", async () => {
  await renderMap({ state: { games: [createGame({ lat: 45.717 })] } });

  await pressMapControl("button", /^Game at/);

  expect(getMapCamera().center.lat).toBeLessThan(LYON.lat);
});

it("lists all 40 tournaments of one pitch behind one pin", async () => {
  const tournaments = Array.from({ length: 40 }, (_, index) => ({
    ...tournament,
    id: `tournament-${index}`
  }));
  await renderMap({ state: { games: [game], tournaments } });

  await pressMapControl("button", "Group of 40 tournaments");

  expect(screen.getByText("At this pitch")).toBeOnTheScreen();
  expect(screen.getByTestId("results").props.data).toHaveLength(40);
});

it("zooms into a cluster from the server", async () => {
  const api = createInMemoryApi();
  const clusters = [{ geohash: "u05kq", ...LYON, itemCount: 420 }];
  api.overrideRoute(defineRoute("get", "/games", () => ({ games: [], clusters, nextCursor: null })));
  await renderMap({ api });

  await pressMapControl("button", "Group of 420 games");

  expect(getMapCamera().zoom).toBe(15);
});

it("shows games on both sides of the antimeridian", async () => {
  const games = [179.9, -179.9].map((lng) => createGame({ id: `game-${lng}`, lat: -16.8, lng }));
  await renderMap({ state: { games } });

  await panMap({ lat: -16.8, lng: 180 }, 9);

  expect(screen.getAllByTestId("map-marker")).toHaveLength(2);
});

it("invites a visitor to post the first game of an empty area", async () => {
  await renderMap();

  await pressMapControl("button", "Post the first game");

  expect(screen).toHavePathname("/sign-in");
});

it.each([
  ["Post a game", "/post-game"],
  ["Announce a tournament", "/announce-tournament"]
])("opens the form of %s from the Post button", async (choice, pathname) => {
  await renderMap({ isSignedIn: true });
  await pressMapControl("button", "Post");

  await pressMapControl("button", new RegExp(choice));

  expect(screen).toHavePathname(pathname);
});

it("loads the results on Retry after a failure", async () => {
  const api = createInMemoryApi();
  api.refuse("get", "/games", { status: 429, code: "rate_limited" });
  await renderMap({ api });
  api.overrideRoute(defineRoute("get", "/games", () => ({ games: [game], clusters: [], nextCursor: null })));

  await pressMapControl("button", "Retry");

  expect(withinResults().getByText("Place Sathonay")).toBeOnTheScreen();
});

it("lists a searched town's games after the map has failed", async () => {
  const marseille = createPlace({ name: "Marseille", lat: 43.3, lng: 5.37 });
  await renderMap({ state: { places: [marseille], games: [createGame({ lat: 43.3, lng: 5.37 })] } });
  fireEvent(screen.getByTestId("map"), "error");
  await pressMapControl("button", "Town or pitch");
  fireEvent.changeText(screen.getByPlaceholderText("Town or pitch"), "Mars");

  fireEvent.press(await screen.findByRole("button", { name: /Marseille/ }));

  expect(await withinResults().findByText("Place Sathonay")).toBeOnTheScreen();
  expect(screen.getByText("The map could not be loaded")).toBeOnTheScreen();
});
