import AsyncStorage from "@react-native-async-storage/async-storage";

import { tokenStorage } from "@/services/session/tokenStorage";
import { hydrateDeviceStores } from "@/stores/hydrateDeviceStores";
import { useSavedPlacesStore } from "@/stores/savedPlacesStore";
import { getSessionToken, startSession } from "@/stores/sessionStore";
import { useSettingsStore } from "@/stores/settingsStore";

import { createProfile } from "../../dev/inMemoryApi/factories";

const home = { id: "home", label: "Home", address: "Lyon", lat: 45.76, lng: 4.83 };

const storeState = (name, state) =>
  AsyncStorage.setItem(`cochonnet.${name}`, JSON.stringify({ state, version: 1 }));

it("resets a corrupt setting alone", async () => {
  await storeState("settings", { theme: "dark", palette: 99 });

  await hydrateDeviceStores();

  expect(useSettingsStore.getState()).toMatchObject({ theme: "dark", palette: 1 });
});

it("drops a corrupt saved place and keeps the others", async () => {
  await storeState("savedPlaces", { places: [{ id: 4 }, home] });

  await hydrateDeviceStores();

  expect(useSavedPlacesStore.getState().places).toEqual([home]);
});

it("loads the other stores when one is not JSON", async () => {
  await AsyncStorage.setItem("cochonnet.settings", "{not json");
  await storeState("savedPlaces", { places: [home] });

  await hydrateDeviceStores();

  expect(useSavedPlacesStore.getState().places).toEqual([home]);
});

it("restores the session after a restart", async () => {
  await startSession("token", createProfile());

  await hydrateDeviceStores();

  expect(getSessionToken()).toBe("token");
});

it("drops a token that outlived an uninstall", async () => {
  await tokenStorage.write("old-token");

  await hydrateDeviceStores();

  expect(await tokenStorage.read()).toBeNull();
});
