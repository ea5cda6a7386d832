import { calculateDistanceKm, type Coordinates } from "@/utilities/geo/coordinates";
import { filterByPosition, type MapContent, type MapItem, sortByStart } from "@/utilities/map/mapItems";

import { type ItemCriteria, matchesCriteria } from "./itemCriteria";

export interface DistanceLimit {
  center: Coordinates;
  radiusKm: number;
}

interface DeviceFilters {
  criteria: ItemCriteria;
  distanceLimit: DistanceLimit | null;
  hiddenGameIds: ReadonlySet<string>;
  now: Date;
}

/** Returns what passes every filter and has not started, soonest first. */
export function filterContent(content: MapContent, filters: DeviceFilters): MapContent {
  const { criteria, distanceLimit, hiddenGameIds, now } = filters;
  const isListed = (item: MapItem) =>
    Date.parse(item.pin.startAt) > now.getTime() &&
    !hiddenGameIds.has(item.pin.id) &&
    matchesCriteria(item, criteria);
  const items = sortByStart(content.items.filter(isListed));

  if (!distanceLimit) {
    return { items, clusters: content.clusters.filter(({ kind }) => criteria[`${kind}s`] !== null) };
  }
  // A cluster cannot tell how many of its items are within the distance.
  return filterByPosition(
    { items, clusters: [] },
    (position) => calculateDistanceKm(distanceLimit.center, position) <= distanceLimit.radiusKm
  );
}
