import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync
} from "expo-location";

import type { LocationService } from "./types";

const MAX_POSITION_AGE_MS = 5 * 60_000;

export const deviceLocation: LocationService = {
  async requestPermission() {
    const { granted } = await requestForegroundPermissionsAsync();
    return granted;
  },

  async getPosition() {
    try {
      const { granted } = await getForegroundPermissionsAsync();
      if (!granted) return null;
      const { coords } =
        (await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
        (await getCurrentPositionAsync({ accuracy: Accuracy.Low, mayShowUserSettingsDialog: false }));
      return { lat: coords.latitude, lng: coords.longitude };
    } catch {
      // expo-location rejects when location services are off or no fix is available.
      return null;
    }
  }
};
