import { bboxes, encode } from "ngeohash";

import type { Coordinates } from "@/utilities/geo/coordinates";

import type { Bounds } from "./bounds";

/** About 5 km: the most that a read request may reveal of the visible area. */
const VIEWPORT_CELL_LENGTH = 5;
/** About 30 km: the most that a request may reveal of a saved place or of the device's position. */
export const PRIVATE_CELL_LENGTH = 4;

const MAX_CELL_COUNT = 32;

export function encodeCell({ lat, lng }: Coordinates, length = VIEWPORT_CELL_LENGTH): string {
  return encode(lat, lng, Math.min(length, VIEWPORT_CELL_LENGTH));
}

/** Covers `bounds` with the finest cells that one request accepts, sorted so that they can key a cache. */
export function listCells(bounds: Bounds, maxLength = VIEWPORT_CELL_LENGTH): string[] {
  let cells = listCellsOfLength(bounds, 1);
  for (let length = 2; length <= Math.min(maxLength, VIEWPORT_CELL_LENGTH); length += 1) {
    const finerCells = listCellsOfLength(bounds, length);
    if (finerCells.length > MAX_CELL_COUNT) break;
    cells = finerCells;
  }
  return cells.sort();
}

export function areCellsCovered(cells: string[], coveringCells: string[]): boolean {
  return cells.every((cell) => coveringCells.some((coveringCell) => cell.startsWith(coveringCell)));
}

function listCellsOfLength({ south, west, north, east }: Bounds, length: number): string[] {
  if (west <= east) return bboxes(south, west, north, east, length);
  return [
    ...new Set([...bboxes(south, west, north, 180, length), ...bboxes(south, -180, north, east, length)])
  ];
}
