import { calculateDistanceKm, type Coordinates } from "@/utilities/geo/coordinates";

const MAX_POSITION_COUNT = 8;
const MIN_RADIUS_KM = 50;

/** The few positions nearest to `center`, without those so much further that they would shrink the others. */
export function selectNearestPositions(positions: Coordinates[], center: Coordinates): Coordinates[] {
  const candidates = positions
    .map((position) => ({ position, distanceKm: calculateDistanceKm(center, position) }))
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .slice(0, MAX_POSITION_COUNT);
  const radiusKm = Math.max(2 * (candidates[0]?.distanceKm ?? 0), MIN_RADIUS_KM);
  return candidates.filter(({ distanceKm }) => distanceKm <= radiusKm).map(({ position }) => position);
}
