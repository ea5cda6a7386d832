import type { Schemas } from "@/api/client";
import type { Coordinates } from "@/utilities/geo/coordinates";

export type MapItem =
  { kind: "game"; pin: Schemas["GamePin"] } | { kind: "tournament"; pin: Schemas["TournamentPin"] };

/** Items that the server counted instead of listing. */
export interface ServerCluster extends Coordinates {
  kind: MapItem["kind"];
  itemCount: number;
}

export interface MapContent {
  items: MapItem[];
  clusters: ServerCluster[];
}

export const EMPTY_CONTENT: MapContent = { items: [], clusters: [] };

export function getItemKey({ kind, pin }: MapItem): string {
  return `${kind}:${pin.id}`;
}

export function countItems({ items, clusters }: MapContent, kind?: MapItem["kind"]): number {
  const isCounted = (entry: MapItem | ServerCluster) => kind === undefined || entry.kind === kind;
  return clusters
    .filter(isCounted)
    .reduce((sum, { itemCount }) => sum + itemCount, items.filter(isCounted).length);
}

export function listPositions({ items, clusters }: MapContent): Coordinates[] {
  return [...items.map(({ pin }) => pin), ...clusters];
}

export function filterByPosition(
  content: MapContent,
  isKept: (position: Coordinates) => boolean
): MapContent {
  return { items: content.items.filter(({ pin }) => isKept(pin)), clusters: content.clusters.filter(isKept) };
}

export function sortByStart(items: MapItem[]): MapItem[] {
  return [...items].sort((first, second) => Date.parse(first.pin.startAt) - Date.parse(second.pin.startAt));
}
