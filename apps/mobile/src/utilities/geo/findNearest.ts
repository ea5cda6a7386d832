import { calculateDistanceKm, type Coordinates } from "./coordinates";

export function findNearest<Point extends Coordinates>(
  origin: Coordinates,
  points: Point[]
): Point | undefined {
  return [...points].sort(
    (first, second) => calculateDistanceKm(origin, first) - calculateDistanceKm(origin, second)
  )[0];
}
