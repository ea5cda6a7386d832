import { useState } from "react";

import { type SheetController, useSheet } from "@/components/ui";
import type { Coordinates } from "@/utilities/geo/coordinates";

import { type DeviceLocator, useLocateDevice } from "./useLocateDevice";

/** The state of everything that opens over the Map screen. */
export interface MapDialogs {
  search: SheetController;
  filters: SheetController;
  places: SheetController;
  post: SheetController;
  locator: DeviceLocator;
  placeToSave: Coordinates | null;
  setPlaceToSave: (place: Coordinates | null) => void;
}

export function useMapDialogs(): MapDialogs {
  const search = useSheet();
  const filters = useSheet();
  const places = useSheet();
  const post = useSheet();
  const locator = useLocateDevice(places.open);
  const [placeToSave, setPlaceToSave] = useState<Coordinates | null>(null);
  return { search, filters, places, post, locator, placeToSave, setPlaceToSave };
}
