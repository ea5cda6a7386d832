import { EARTH_RADIUS_KM, type Coordinates } from "@/utilities/geo/coordinates";

import { wrapLongitude } from "./mercator";

/** `west` exceeds `east` when the area crosses the antimeridian. */
export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

const KM_PER_DEGREE = (EARTH_RADIUS_KM * Math.PI) / 180;

export function createBounds(south: number, north: number, centerLng: number, lngSpan: number): Bounds {
  const latitudes = { south: Math.max(south, -90), north: Math.min(north, 90) };
  if (lngSpan >= 360) return { ...latitudes, west: -180, east: 180 };
  return {
    ...latitudes,
    west: wrapLongitude(centerLng - lngSpan / 2),
    east: wrapLongitude(centerLng + lngSpan / 2)
  };
}

export function calculateCircleBounds(center: Coordinates, radiusKm: number): Bounds {
  const latRadius = radiusKm / KM_PER_DEGREE;
  const polewardLat = Math.min(Math.abs(center.lat) + latRadius, 90);
  const lngRadius = latRadius / Math.cos((polewardLat * Math.PI) / 180);
  return createBounds(center.lat - latRadius, center.lat + latRadius, center.lng, 2 * lngRadius);
}

export function isWithinBounds({ lat, lng }: Coordinates, { south, west, north, east }: Bounds): boolean {
  const isWithinLongitudes = west <= east ? lng >= west && lng <= east : lng >= west || lng <= east;
  return isWithinLongitudes && lat >= south && lat <= north;
}

export function listCorners({ south, west, north, east }: Bounds): Coordinates[] {
  return [
    { lat: south, lng: west },
    { lat: north, lng: east }
  ];
}
