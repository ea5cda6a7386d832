import { fireEvent, screen } from "@testing-library/react-native";

import { createGame, createTournament } from "../../../dev/inMemoryApi/factories";
import {
  getMapCamera,
  listGameRequests,
  LYON,
  panMap,
  pressMapControl,
  renderMap,
  withinResults
} from "../../support/mapScreen";
import { advanceTime } from "../../support/renderApp";

const openGame = createGame();
const fullGame = createGame({ id: "full", pitchName: "Clos Jouve", totalPlayers: 2, lat: 45.755 });

it("hides a full game from the map and the list with the Free seats chip", async () => {
  await renderMap({ state: { games: [openGame, fullGame] } });

  await pressMapControl("checkbox", "Free seats");

  expect(screen.getAllByTestId("map-marker")).toHaveLength(1);
  expect(withinResults().queryByText("Clos Jouve")).toBeNull();
});

it("sends the filters to the server, which counts the clusters", async () => {
  const { api } = await renderMap({
    filters: { dateRange: "today", freeSeatsOnly: true, formats: ["melee"] }
  });

  expect(Object.fromEntries(listGameRequests(api)[0].query)).toMatchObject({
    to: "2027-06-01T22:00:00.000Z",
    freeSeatsOnly: "true",
    formats: "melee"
  });
});

it("updates the sheet's result count with each change", async () => {
  await renderMap({ state: { games: [openGame, fullGame] } });
  await pressMapControl("button", "Filters");

  await pressMapControl("switch", "Free seats only");

  expect(screen.getByRole("button", { name: "Show 1 result" })).toBeOnTheScreen();
});

it("starts a custom date range with the coming week", async () => {
  const laterGame = createGame({ id: "later", startAt: "2027-06-09T16:00:00Z" });
  await renderMap({ state: { games: [openGame, laterGame] } });
  await pressMapControl("button", "Filters");

  await pressMapControl("radio", "Custom");

  expect(screen.getByRole("button", { name: "Show 1 result" })).toBeOnTheScreen();
});

it("restores every result on Reset", async () => {
  await renderMap({
    state: { games: [openGame, fullGame] },
    filters: { formats: ["melee"], hasPoster: true }
  });
  await pressMapControl("button", "Filters, 2 active");

  await pressMapControl("button", "Reset");

  expect(screen.getByRole("button", { name: "Show 2 results" })).toBeOnTheScreen();
});

it("offers to clear the filters that emptied an area", async () => {
  await renderMap({ state: { games: [fullGame] }, filters: { freeSeatsOnly: true } });

  await pressMapControl("button", "Clear filters");

  expect(withinResults().getByText("Clos Jouve")).toBeOnTheScreen();
});

it("keeps the filters across a restart", async () => {
  const { unmount } = await renderMap();
  await pressMapControl("checkbox", "Today");
  unmount();

  await renderMap();

  expect(screen.getByRole("checkbox", { name: "Today" })).toBeChecked();
});

it("asks a visitor to sign in for a role", async () => {
  await renderMap();
  await pressMapControl("button", "Filters");

  await pressMapControl("radio", "Joined");

  expect(screen).toHavePathname("/sign-in");
});

it("takes a role's items from the agenda, even far from the view", async () => {
  const joinedGame = createGame({ id: "joined", pitchName: "Borély", role: "joined", lat: 43.26, lng: 5.38 });

  await renderMap({
    state: { games: [openGame, joinedGame] },
    filters: { role: "joined" },
    isSignedIn: true
  });

  expect(await withinResults().findByText("Borély")).toBeOnTheScreen();
  expect(screen.getAllByTestId("map-marker")).toHaveLength(1);
});

describe("distance", () => {
  const options = { place: LYON, filters: { maxDistanceKm: 5 } };

  it("lists only the games within the circle", async () => {
    const games = [
      createGame({ id: "inside", pitchName: "Inside", lat: LYON.lat + 0.044, lng: LYON.lng }),
      createGame({ id: "outside", pitchName: "Outside", lat: LYON.lat + 0.046, lng: LYON.lng })
    ];

    await renderMap({ ...options, state: { games } });

    expect(withinResults().getByText("Inside")).toBeOnTheScreen();
    expect(withinResults().queryByText("Outside")).toBeNull();
  });

  it("draws the circle", async () => {
    await renderMap(options);

    expect(screen.getByTestId("map").props.circle).toMatchObject({ center: LYON, radiusKm: 5 });
  });

  it("takes a distance between the presets from the slider", async () => {
    await renderMap(options);
    await pressMapControl("button", "Filters, 1 active");

    fireEvent(screen.getByLabelText("Maximum distance"), "valueChange", 37);
    await advanceTime(250);

    expect(screen.getByTestId("map").props.circle).toMatchObject({ radiusKm: 37 });
  });

  it("requests coarse cells without the token, even for a user with blocks", async () => {
    const state = { blockedUsers: [{ id: "user-karim", displayName: "Karim" }] };

    const { api } = await renderMap({ ...options, state, isSignedIn: true });

    const { query, headers } = listGameRequests(api).at(-1);
    expect(query.get("bounds")).toMatch(/^\w{4}(,\w{4})*$/);
    expect(headers.has("Authorization")).toBe(false);
  });
});

describe("tournaments only", () => {
  it.each([
    ["in view", { lat: 45.75, lng: 4.85 }],
    ["in the region", { lat: 45.52, lng: 4.87 }],
    ["on another continent", { lat: 13.75, lng: 100.5 }]
  ])("fits the map to a tournament %s", async (_description, position) => {
    await renderMap({ state: { tournaments: [createTournament(position)] } });

    await pressMapControl("checkbox", "Tournaments");

    expect(getMapCamera().center).toEqual({
      lat: expect.closeTo(position.lat, 1),
      lng: expect.closeTo(position.lng, 3)
    });
  });

  it("stays in place when there is no tournament anywhere", async () => {
    await renderMap();

    await pressMapControl("checkbox", "Tournaments");

    expect(getMapCamera().center).toEqual(LYON);
    expect(screen.getByRole("heading", { name: "No tournaments found" })).toBeOnTheScreen();
  });

  it("leaves a later pan alone", async () => {
    await renderMap({ state: { tournaments: [createTournament()] } });
    await pressMapControl("checkbox", "Tournaments");

    await panMap({ lat: 48.85, lng: 2.35 });

    expect(getMapCamera().center).toEqual({ lat: 48.85, lng: 2.35 });
  });
});
