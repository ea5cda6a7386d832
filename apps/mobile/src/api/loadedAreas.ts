import { hashKey, type QueryClient } from "@tanstack/react-query";

import { areCellsCovered } from "@/utilities/map/geohash";
import { type Bounds, isWithinBounds } from "@/utilities/map/bounds";
import { listPositions, type MapContent } from "@/utilities/map/mapItems";

import { AREA_QUERY_KEY, type AreaRequest } from "./mapItems";

/** A session keeps this many areas; the offline cache keeps those of them that fit its own limit. */
const MAX_AREA_COUNT = 40;

interface LoadedArea {
  request: AreaRequest;
  content: MapContent;
}

function listAreaQueries(queryClient: QueryClient) {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: AREA_QUERY_KEY })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
}

/** Most recently loaded first. */
function listLoadedAreas(queryClient: QueryClient): LoadedArea[] {
  return listAreaQueries(queryClient)
    .filter(({ state }) => state.data !== undefined)
    .map(({ queryKey, state }) => ({
      request: queryKey.at(-1) as AreaRequest,
      content: state.data as MapContent
    }));
}

export function removeOldestAreas(queryClient: QueryClient): void {
  const inactiveQueries = listAreaQueries(queryClient).filter((query) => query.getObserversCount() === 0);
  for (const query of inactiveQueries.slice(MAX_AREA_COUNT)) queryClient.getQueryCache().remove(query);
}

function canAnswer({ request: loaded, content }: LoadedArea, request: AreaRequest): boolean {
  const coarseness = (request.cells[0]?.length ?? 0) - (loaded.cells[0]?.length ?? 0);
  // Clusters suit only the scale that they were counted at. Pins suit any, but a far larger area
  // would be refetched whenever anything in it changed.
  const hasSuitableScale =
    content.clusters.length > 0 ? request.allowsClusters && coarseness === 0 : coarseness <= 1;
  return (
    hasSuitableScale &&
    areCellsCovered(request.cells, loaded.cells) &&
    hashKey([loaded.criteria, loaded.sendsToken]) === hashKey([request.criteria, request.sendsToken])
  );
}

/** Returns the request of a loaded area that contains the answer to `request`, or else `request` itself. */
export function findCoveringRequest(queryClient: QueryClient, request: AreaRequest): AreaRequest {
  return listLoadedAreas(queryClient).find((area) => canAnswer(area, request))?.request ?? request;
}

/** The most recent content that has something within `bounds`, whatever filters it was loaded with. */
export function findLastContentWithin(queryClient: QueryClient, bounds: Bounds): MapContent | undefined {
  return listLoadedAreas(queryClient).find(({ content }) =>
    listPositions(content).some((position) => isWithinBounds(position, bounds))
  )?.content;
}
