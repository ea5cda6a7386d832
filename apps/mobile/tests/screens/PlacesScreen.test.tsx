import { fireEvent, screen } from "@testing-library/react-native";

import { useMapStore } from "@/stores/mapStore";
import { addPlace, useSavedPlacesStore } from "@/stores/savedPlacesStore";

import { createInMemoryApi } from "../../dev/inMemoryApi/createInMemoryApi";
import { createGame, createPlace } from "../../dev/inMemoryApi/factories";
import { pressButton } from "../support/controls";
import { advanceTime, renderApp } from "../support/renderApp";

const home = { label: "Home", address: "Croix-Rousse, Lyon", lat: 45.7745, lng: 4.8317 };

function renderWithHome(options = {}) {
  return renderApp({ url: "/places", arrangeStores: () => addPlace(home), ...options });
}

const listLabels = () => useSavedPlacesStore.getState().places.map(({ label }) => label);

it("explains the idea while there is no place", async () => {
  await renderApp({ url: "/places" });

  expect(await screen.findByText(/Save your home, your club or your campsite/)).toBeOnTheScreen();
});

it("adds a place from a search result", async () => {
  await renderApp({ url: "/places", api: createInMemoryApi({ places: [createPlace()] }) });
  await pressButton("Add a place");
  fireEvent.changeText(screen.getByPlaceholderText("Town or pitch"), "Lyon");
  await pressButton(/Lyon/);

  await pressButton("Campsite");
  await pressButton("Save");

  expect(useSavedPlacesStore.getState().places).toMatchObject([
    { label: "Campsite", address: "Lyon", lat: 45.764 }
  ]);
});

it("counts only the games within the distance", async () => {
  const games = [createGame(), createGame({ id: "far", lat: 46.3 })];

  await renderWithHome({ api: createInMemoryApi({ games }) });

  expect(await screen.findByText(/^1 game within/)).toBeOnTheScreen();
});

it("says when the count cannot be loaded", async () => {
  const api = createInMemoryApi();
  api.refuse("get", "/games", { status: 429, code: "rate_limited" });

  await renderWithHome({ api });

  expect(await screen.findByText("Games not loaded")).toBeOnTheScreen();
});

it("counts with cells of at most 4 characters and no token", async () => {
  const { api } = await renderWithHome({ isSignedIn: true });
  await screen.findByText(/^No game within/);

  const { query, headers } = api.requests.find(({ path }) => path === "/games");

  expect(query.get("bounds")).toMatch(/^\w{1,4}(,\w{1,4})*$/);
  expect(headers.has("Authorization")).toBe(false);
});

it("renames a place", async () => {
  await renderWithHome();
  await pressButton("Edit Home");

  fireEvent.changeText(screen.getByLabelText("Name"), " Chez moi ");
  await pressButton("Save");

  expect(listLabels()).toEqual(["Chez moi"]);
});

it("refuses a blank name", async () => {
  await renderWithHome();
  await pressButton("Edit Home");

  fireEvent.changeText(screen.getByLabelText("Name"), "  ");
  await pressButton("Save");

  expect(screen.getByText("Give this place a name.")).toBeOnTheScreen();
});

it("deletes a place", async () => {
  await renderWithHome();
  await pressButton("Edit Home");

  await pressButton("Delete place");

  expect(listLabels()).toEqual([]);
});

it("undoes a deletion", async () => {
  await renderWithHome();
  await pressButton("Edit Home");
  await pressButton("Delete place");

  await pressButton("Undo");

  expect(listLabels()).toEqual(["Home"]);
});

it("centers the map on a tapped place", async () => {
  await renderWithHome({
    arrangeStores: () => {
      addPlace(home);
      addPlace({ label: "Campsite", address: "Ruoms", lat: 44.45, lng: 4.34 });
    }
  });

  await pressButton(/Croix-Rousse/);
  await advanceTime(1_000);

  expect(useMapStore.getState().lastCamera.center).toEqual({
    lat: expect.closeTo(home.lat, 1),
    lng: expect.closeTo(home.lng, 1)
  });
});
