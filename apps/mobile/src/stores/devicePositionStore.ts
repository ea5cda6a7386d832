import { create } from "zustand";

import type { LocationService } from "@/services/location/types";
import type { Coordinates } from "@/utilities/geo/coordinates";

/** Kept in memory only. Null without permission or before the first fix. */
export const useDevicePositionStore = create<{ position: Coordinates | null }>(() => ({ position: null }));

export async function refreshDevicePosition(location: LocationService): Promise<Coordinates | null> {
  const position = await location.getPosition();
  useDevicePositionStore.setState({ position });
  return position;
}
