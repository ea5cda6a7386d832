import { useFiltersStore } from "./filtersStore";
import { useMapStore } from "./mapStore";
import { useRecentSearchesStore } from "./recentSearchesStore";
import { useRemindersStore } from "./remindersStore";
import { useSavedPlacesStore } from "./savedPlacesStore";
import { restoreSession } from "./sessionStore";
import { useSettingsStore } from "./settingsStore";

const deviceStores = [
  useFiltersStore,
  useMapStore,
  useRecentSearchesStore,
  useRemindersStore,
  useSavedPlacesStore,
  useSettingsStore
];

/** Loads everything stored on the device. The first screen renders after it, so no default ever flashes. */
export async function hydrateDeviceStores(): Promise<void> {
  await Promise.all([restoreSession(), ...deviceStores.map(async (store) => store.persist.rehydrate())]);
}
