import { fireEvent, screen } from "@testing-library/react-native";

import { useSavedPlacesStore } from "@/stores/savedPlacesStore";

import { createInMemoryApi } from "../../../dev/inMemoryApi/createInMemoryApi";
import { createGame } from "../../../dev/inMemoryApi/factories";
import {
  getMapCamera,
  LYON,
  panMap,
  pressMapControl,
  renderMap,
  settleMap,
  withinResults
} from "../../support/mapScreen";
import { advanceTime } from "../../support/renderApp";

const POSITION = { lat: 43.3, lng: 5.37 };
const place = { lat: 44.45, lng: 4.34 };
const camera = { center: { lat: 48.85, lng: 2.35 }, zoom: 11 };
const services = { location: { requestPermission: async () => true, getPosition: async () => POSITION } };

it.each([
  ["the device's position", { services, place, camera }, POSITION],
  ["the selected place", { place, camera }, place],
  ["the last viewed area", { camera }, camera.center],
  ["the area of the IP address", {}, LYON]
])("opens on %s", async (_description, options, expectedCenter) => {
  await renderMap(options);

  expect(getMapCamera().center).toEqual(expectedCenter);
});

it("gives the device's region to the IP lookup as its fallback", async () => {
  const { api } = await renderMap();

  expect(api.requests.find(({ path }) => path === "/geocode/ip").query.get("countryCode")).toBe("GB");
});

it("opens on the world when the IP lookup fails", async () => {
  const api = createInMemoryApi();
  api.refuse("get", "/geocode/ip", { status: 429, code: "rate_limited" });

  await renderMap({ api });

  expect(getMapCamera().zoom).toBe(2);
});

it("opens on the last area when the position takes too long", async () => {
  const location = { ...services.location, getPosition: () => new Promise(() => {}) };
  await renderMap({ camera, services: { location } });

  await advanceTime(3_000);

  expect(getMapCamera()).toEqual(camera);
});

it("returns to the device's position on Show my position", async () => {
  await renderMap({ services });
  await panMap(LYON);

  await pressMapControl("button", "Show my position");

  expect(getMapCamera().center).toEqual(POSITION);
});

it("offers the saved places when permission is denied", async () => {
  await renderMap({ place });
  await panMap(LYON);
  await pressMapControl("button", "Show my position");
  const notice = screen.queryByText("Your position is not available");

  fireEvent.press(screen.getAllByRole("button", { name: "Campsite" }).at(-1));
  await settleMap();

  expect(notice).not.toBeNull();
  expect(getMapCamera().center).toEqual(place);
});

it("shows each item's distance from the selected place", async () => {
  await renderMap({ place: LYON, state: { games: [createGame()] } });

  expect(withinResults().getByText("Today · Doubles · 0.7 km")).toBeOnTheScreen();
});

it("saves a place from a long press", async () => {
  await renderMap();
  fireEvent(screen.getByTestId("map"), "mapLongPress", place);
  await pressMapControl("button", "Club");

  await pressMapControl("button", "Save");

  expect(useSavedPlacesStore.getState().places).toMatchObject([{ label: "Club", ...place }]);
});
