import type { Coordinates } from "@/utilities/geo/coordinates";

import { type Bounds, createBounds } from "./bounds";
import { type Point, projectCoordinates, unprojectPoint, wrapLongitude } from "./mercator";

export interface MapCamera {
  center: Coordinates;
  /** Google's scale: the world is 256 × 2^zoom pixels wide. */
  zoom: number;
}

export interface Viewport {
  camera: MapCamera;
  size: { width: number; height: number };
}

export interface EdgeInsets {
  top: number;
  bottom: number;
  horizontal: number;
}

export const ZOOM = {
  world: 2,
  region: 9,
  town: 13,
  district: 14,
  neighborhood: 15,
  street: 16,
  max: 18
} as const;

/** Where a map opens when nothing is known of the user. */
export const WORLD_CAMERA: MapCamera = { center: { lat: 35, lng: 5 }, zoom: ZOOM.world };

/** Returns the coordinates that lie `offset` pixels from the camera's center. */
export function offsetCenter({ center, zoom }: MapCamera, offset: Point): Coordinates {
  const { x, y } = projectCoordinates(center, zoom);
  return unprojectPoint({ x: x + offset.x, y: y + offset.y }, zoom);
}

/** Returns the pixels from the camera's center to `position`. */
export function measureOffset({ center, zoom }: MapCamera, { lat, lng }: Coordinates): Point {
  const origin = projectCoordinates(center, zoom);
  const target = projectCoordinates({ lat, lng: wrapLongitude(lng, center.lng) }, zoom);
  return { x: target.x - origin.x, y: target.y - origin.y };
}

/** Tolerates the rounding of a map that reports back the camera it was given. */
export function isSameCamera(first: MapCamera, second: MapCamera): boolean {
  const { x, y } = measureOffset(first, second.center);
  return Math.hypot(x, y) < 2 && Math.abs(first.zoom - second.zoom) < 0.01;
}

export function calculateBounds({ camera, size }: Viewport): Bounds {
  const south = offsetCenter(camera, { x: 0, y: size.height / 2 }).lat;
  const north = offsetCenter(camera, { x: 0, y: -size.height / 2 }).lat;
  const worldWidth = projectCoordinates({ lat: 0, lng: 180 }, camera.zoom).x;
  return createBounds(south, north, camera.center.lng, (360 * size.width) / worldWidth);
}

/** Returns the closest camera, up to `maxZoom`, that shows all of `positions` (at least one) inside `insets`. */
export function fitCamera(
  positions: Coordinates[],
  { size, insets, maxZoom }: { size: Viewport["size"]; insets: EdgeInsets; maxZoom: number }
): MapCamera {
  const referenceLng = positions[0]?.lng;
  const points = positions.map(({ lat, lng }) =>
    projectCoordinates({ lat, lng: wrapLongitude(lng, referenceLng) }, 0)
  );
  const horizontal = measureRange(points.map(({ x }) => x));
  const vertical = measureRange(points.map(({ y }) => y));
  const scale = Math.min(
    Math.max(size.width - 2 * insets.horizontal, 1) / horizontal.length,
    Math.max(size.height - insets.top - insets.bottom, 1) / vertical.length
  );
  const zoom = Math.max(0, Math.min(Math.log2(scale), maxZoom));
  const middle = unprojectPoint({ x: horizontal.middle, y: vertical.middle }, 0);
  return {
    center: offsetCenter({ center: middle, zoom }, { x: 0, y: (insets.bottom - insets.top) / 2 }),
    zoom
  };
}

function measureRange(values: number[]): { middle: number; length: number } {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return { middle: (min + max) / 2, length: max - min };
}
