import type { Coordinates } from "@/utilities/geo/coordinates";

export interface Point {
  x: number;
  y: number;
}

const TILE_SIZE_PX = 256;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Converts coordinates to Web Mercator pixels, measured from the world's north-west corner. */
export function projectCoordinates({ lat, lng }: Coordinates, zoom: number): Point {
  const worldSize = TILE_SIZE_PX * 2 ** zoom;
  return {
    x: worldSize * (0.5 + lng / 360),
    y: worldSize * (0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI))
  };
}

export function unprojectPoint({ x, y }: Point, zoom: number): Coordinates {
  const worldSize = TILE_SIZE_PX * 2 ** zoom;
  return {
    lat: Math.atan(Math.sinh(2 * Math.PI * (0.5 - y / worldSize))) / RADIANS_PER_DEGREE,
    lng: wrapLongitude(360 * (x / worldSize - 0.5))
  };
}

/** Returns the equivalent of `lng` that lies within 180 degrees of `referenceLng`. */
export function wrapLongitude(lng: number, referenceLng = 0): number {
  return lng - 360 * Math.round((lng - referenceLng) / 360);
}
