import { fireEvent, screen } from "@testing-library/react-native";

import { useMapStore } from "@/stores/mapStore";

import { createInMemoryApi, type InMemoryApi } from "../../dev/inMemoryApi/createInMemoryApi";
import { createPlace } from "../../dev/inMemoryApi/factories";
import type { ApiState } from "../../dev/inMemoryApi/state";
import { pressButton, pressControl } from "./controls";
import { advanceTime, renderApp } from "./renderApp";

export const KNOWN_PITCH = createPlace({
  kind: "pitch",
  name: "Clos Jouve",
  address: "Boulevard de la Croix-Rousse, Lyon",
  lat: 45.766,
  lng: 4.834
});

/** Opens a form for a signed-in user whose map was last on Lyon, where `KNOWN_PITCH` is in view. */
export function renderForm(
  url: string,
  { isSignedIn = true, ...state }: Partial<ApiState> & { isSignedIn?: boolean } = {}
) {
  const api = createInMemoryApi({ places: [createPlace(), KNOWN_PITCH], ...state });
  const lastCamera = { center: { lat: 45.764, lng: 4.835 }, zoom: 14 };
  return renderApp({ url, api, isSignedIn, arrangeStores: () => useMapStore.setState({ lastCamera }) });
}

export async function typeText(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

export async function pickKnownPitch() {
  await pressButton(/Choose the pitch/);
  await pressControl("radio", KNOWN_PITCH.name);
  await pressButton("Use this pitch");
}

export function listRequests(api: InMemoryApi, method: string, path: string) {
  return api.requests.filter((request) => request.method === method && request.path === path);
}
