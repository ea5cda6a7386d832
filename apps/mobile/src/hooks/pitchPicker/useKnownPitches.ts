import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useWindowDimensions } from "react-native";

import { createKnownPitchesQuery } from "@/api/pitches";
import type { PlaceResult } from "@/api/placeSearch";
import { useApi } from "@/providers/ServicesProvider";
import { calculateDistanceKm } from "@/utilities/geo/coordinates";
import { isWithinBounds } from "@/utilities/map/bounds";
import { listCells } from "@/utilities/map/geohash";
import { calculateBounds, type MapCamera } from "@/utilities/map/viewport";

/** The API lists pitches only for cells at least this fine. */
const MIN_CELL_LENGTH = 4;
const MAX_PITCH_COUNT = 20;

/** The known pitches in view, nearest to the pin first. */
export function useKnownPitches(camera: MapCamera): PlaceResult[] {
  const bounds = calculateBounds({ camera, size: useWindowDimensions() });
  const cells = listCells(bounds).filter((cell) => cell.length >= MIN_CELL_LENGTH);
  const { data = [] } = useQuery({
    ...createKnownPitchesQuery(useApi(), cells),
    placeholderData: keepPreviousData
  });
  const visiblePitches = cells.length > 0 ? data.filter((pitch) => isWithinBounds(pitch, bounds)) : [];
  const getDistanceKm = (pitch: PlaceResult) => calculateDistanceKm(camera.center, pitch);
  return visiblePitches
    .sort((first, second) => getDistanceKm(first) - getDistanceKm(second))
    .slice(0, MAX_PITCH_COUNT);
}
