import Supercluster from "supercluster";

import { calculateDistanceKm, type Coordinates } from "@/utilities/geo/coordinates";

import { getItemKey, listPositions, type MapContent } from "./mapItems";
import { ZOOM } from "./viewport";

/** What one marker stands for. */
export interface MarkerGroup extends MapContent {
  id: string;
  coordinates: Coordinates;
}

/** With the distance origin's marker, a phone draws at most 80 views. */
const MAX_GROUP_COUNT = 79;

/** A wide view is for choosing an area, so it groups more. */
const GROUP_RADIUS_PX = { close: 40, wide: 58 };
const PITCH_RADIUS_KM = 0.03;

/** Merges the items and clusters that would overlap at `zoom`, into at most `MAX_GROUP_COUNT` groups. */
export function groupMarkers(content: MapContent, zoom: number): MarkerGroup[] {
  const maxZoom = Math.min(Math.floor(zoom), ZOOM.max);
  const spatialIndex = new Supercluster<{ index: number }>({
    radius: zoom > ZOOM.region ? GROUP_RADIUS_PX.close : GROUP_RADIUS_PX.wide,
    extent: 256,
    maxZoom
  }).load(
    listPositions(content).map(({ lat, lng }, index) => ({
      type: "Feature",
      properties: { index },
      geometry: { type: "Point", coordinates: [lng, lat] }
    }))
  );

  let groupingZoom = maxZoom;
  const listFeatures = () => spatialIndex.getClusters([-180, -90, 180, 90], groupingZoom);
  while (groupingZoom > 0 && listFeatures().length > MAX_GROUP_COUNT) groupingZoom -= 1;

  return listFeatures().map(({ properties, geometry }) => {
    const leaves =
      "cluster" in properties ? spatialIndex.getLeaves(properties.cluster_id, Infinity) : [{ properties }];
    const indexes = leaves.map((leaf) => leaf.properties.index).sort((first, second) => first - second);
    const [lng = 0, lat = 0] = geometry.coordinates;
    return createGroup(content, indexes, { lat, lng });
  });
}

/** True when zooming in could not separate the group's items. */
export function isSinglePitch({ items, coordinates }: MarkerGroup): boolean {
  return items.every(({ pin }) => calculateDistanceKm(pin, coordinates) <= PITCH_RADIUS_KM);
}

/** `indexes` refer to `listPositions(content)`: the items, then the clusters. */
function createGroup(content: MapContent, indexes: number[], coordinates: Coordinates): MarkerGroup {
  const items = indexes.flatMap((index) => content.items[index] ?? []);
  const clusters = indexes.flatMap((index) => content.clusters[index - content.items.length] ?? []);
  const id = items[0] ? getItemKey(items[0]) : `cluster:${coordinates.lat},${coordinates.lng}`;
  return { id, coordinates, items, clusters };
}
