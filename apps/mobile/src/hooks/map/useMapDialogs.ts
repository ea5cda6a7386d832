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
  const [placeToSave, setPlaceToSave] = useState<Coordinates | null>(null);
  const hasOpenDialog =
    placeToSave !== null || [search, filters, post].some((each) => each.sheetProps.isVisible);
  // Locating can fail many seconds after the tap, and iOS cannot present two windows from one screen.
  const locator = useLocateDevice(() => {
    if (!hasOpenDialog) places.open();
  });
  return { search, filters, places, post, locator, placeToSave, setPlaceToSave };
}
