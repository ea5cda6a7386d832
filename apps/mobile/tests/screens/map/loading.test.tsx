import { act, screen } from "@testing-library/react-native";

import { GamePin } from "@/components/map/GamePin";

import { createInMemoryApi } from "../../../dev/inMemoryApi/createInMemoryApi";
import { defineRoute } from "../../../dev/inMemoryApi/defineRoute";
import { createGame } from "../../../dev/inMemoryApi/factories";
import {
  listGameRequests,
  LYON,
  panMap,
  pressMapControl,
  renderMap,
  withinResults
} from "../../support/mapScreen";
import { advanceTime } from "../../support/renderApp";

jest.mock("@/components/map/GamePin", () => ({ GamePin: jest.fn(() => null) }));

const PARIS = { lat: 48.85, lng: 2.35 };

function createGameGrid(rowCount, columnCount) {
  return Array.from({ length: rowCount * columnCount }, (_, index) =>
    createGame({
      id: `game-${index}`,
      lat: 45.72 + (0.088 * Math.floor(index / columnCount)) / rowCount,
      lng: 4.805 + (0.06 * (index % columnCount)) / columnCount
    })
  );
}

it("draws at most 80 markers for 5,000 games in view", async () => {
  await renderMap({ state: { games: createGameGrid(100, 50) } });

  expect(screen.getByRole("heading", { name: "5,000 games" })).toBeOnTheScreen();
  expect(screen.getAllByTestId("map-marker").length).toBeLessThanOrEqual(80);
});

it("requests the games once for a settled pan", async () => {
  const { api } = await renderMap();
  api.requests.length = 0;

  await panMap(PARIS);

  expect(listGameRequests(api)).toHaveLength(1);
});

it.each([
  ["a return to it", LYON, 13],
  ["a small pan", { ...LYON, lat: LYON.lat + 0.001 }, 13],
  ["a closer zoom", LYON, 16]
])("makes no request for an area just loaded on %s", async (_description, center, zoom) => {
  const { api } = await renderMap();
  await panMap(PARIS);
  api.requests.length = 0;

  await panMap(center, zoom);

  expect(api.requests).toEqual([]);
});

it("re-renders one marker when a seat changes", async () => {
  const { api } = await renderMap({ state: { games: createGameGrid(3, 3) } });
  api.state.games[4].freeSeats = 1;
  GamePin.mockClear();

  api.sockets.at(-1).emitMessage({ type: "game", id: "game-4" });
  await advanceTime(500);

  expect(GamePin.mock.calls.map(([props]) => props.freeSeats)).toEqual([1]);
});

it("follows the cursor through every page at street zoom", async () => {
  const api = createInMemoryApi();
  const pages = {
    first: { games: [createGame({ ...LYON, id: "first" })], clusters: [], nextCursor: "second" },
    second: { games: [createGame({ ...LYON, id: "second" })], clusters: [], nextCursor: null }
  };
  api.overrideRoute(defineRoute("get", "/games", ({ query }) => pages[query.get("cursor") ?? "first"]));

  await renderMap({ api, camera: { center: LYON, zoom: 16 } });

  expect(listGameRequests(api)[0].query.get("clustered")).toBe("false");
  expect(screen.getByRole("heading", { name: "2 games" })).toBeOnTheScreen();
});

it.each([
  [[], false],
  [[{ id: "user-karim", displayName: "Karim" }], true]
])("with blocks %j, sends the token: %s", async (blockedUsers, expected) => {
  const { api } = await renderMap({ state: { blockedUsers }, isSignedIn: true });

  expect(listGameRequests(api).at(-1).headers.has("Authorization")).toBe(expected);
});

describe("after a cold start with no network", () => {
  async function restartOffline() {
    const { api, unmount } = await renderMap({ state: { games: [createGame()] } });
    await advanceTime(2_000);
    unmount();
    api.setReachable(false);
    return renderMap({ api });
  }

  it("shows the last pins with the Offline banner", async () => {
    await restartOffline();

    expect(screen.getByRole("button", { name: /^Game at Place Sathonay/ })).toBeOnTheScreen();
    expect(screen.getByText("Offline")).toBeOnTheScreen();
  });

  it("filters the last pins on the device", async () => {
    await restartOffline();

    await pressMapControl("checkbox", "Today");

    expect(withinResults().getByText("Place Sathonay")).toBeOnTheScreen();
  });

  it("disables posting and says why", async () => {
    await restartOffline();

    await pressMapControl("button", "Post");

    expect(screen.getByRole("button", { name: /Post a game/ })).toBeDisabled();
    expect(screen.getByText("You are offline. Reconnect to do this.")).toBeOnTheScreen();
  });

  it("loads a new area once the connection is back", async () => {
    const { api } = await restartOffline();
    api.state.games.push(createGame({ id: "paris", pitchName: "Arènes de Lutèce", ...PARIS }));
    await panMap(PARIS);

    act(() => api.setReachable(true));

    expect(await withinResults().findByText("Arènes de Lutèce")).toBeOnTheScreen();
  });
});
