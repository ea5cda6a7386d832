import { fireEvent, screen, within } from "@testing-library/react-native";

import { updateFilters } from "@/stores/filtersStore";
import { useMapStore } from "@/stores/mapStore";
import { addPlace } from "@/stores/savedPlacesStore";

import { createInMemoryApi } from "../../dev/inMemoryApi/createInMemoryApi";
import { pressControl } from "./controls";
import { advanceTime, renderApp } from "./renderApp";

export const LYON = { lat: 45.764, lng: 4.835 };

/** Opens the Map screen on Lyon, or on `place` if given, and waits for its first results. */
export async function renderMap({ state = {}, filters = {}, place, camera, ...options } = {}) {
  const view = await renderApp({
    api: createInMemoryApi(state),
    arrangeStores: () => {
      updateFilters(filters);
      if (place) addPlace({ label: "Campsite", address: "", ...place });
      if (camera) useMapStore.setState({ lastCamera: camera });
    },
    ...options
  });
  await settleMap();
  return view;
}

export async function settleMap() {
  await advanceTime(100);
  await advanceTime(100);
}

export async function pressMapControl(role, name) {
  await pressControl(role, name);
  await settleMap();
}

export async function panMap(center, zoom = 13) {
  fireEvent(screen.getByTestId("map"), "pan", { center, zoom });
  await settleMap();
}

export function getMapCamera() {
  return screen.getByTestId("map").props.camera;
}

export function withinResults() {
  return within(screen.getByTestId("results"));
}

export function listGameRequests(api) {
  return api.requests.filter(({ path }) => path === "/games");
}
