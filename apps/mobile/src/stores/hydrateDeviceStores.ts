import { useSavedPlacesStore } from "./savedPlacesStore";
import { restoreSession } from "./sessionStore";
import { useSettingsStore } from "./settingsStore";

const deviceStores = [useSettingsStore, useSavedPlacesStore];

/** Loads everything stored on the device. The first screen renders after it, so no default ever flashes. */
export async function hydrateDeviceStores(): Promise<void> {
  await Promise.all([restoreSession(), ...deviceStores.map(async (store) => store.persist.rehydrate())]);
}
