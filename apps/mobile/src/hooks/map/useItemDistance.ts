import { formatDistance } from "@/utilities/format/numbers";
import { calculateDistanceKm, type Coordinates } from "@/utilities/geo/coordinates";

import { useDistanceOrigin } from "./useDistanceOrigin";

/** "1.2 km", or null when there is nothing to measure from. */
export function useItemDistance(position: Coordinates): string | null {
  const origin = useDistanceOrigin();
  return origin && formatDistance(calculateDistanceKm(origin.coordinates, position));
}
