import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";

import { findCoveringRequest, removeOldestAreas } from "@/api/loadedAreas";
import { type AreaRequest, createNearbyRequest, createAreaQuery } from "@/api/mapItems";
import { useLiveUpdates } from "@/hooks/live/useLiveUpdates";
import { useBlockList } from "@/hooks/moderation/useBlockList";
import { useApi } from "@/providers/ServicesProvider";
import type { ItemCriteria } from "@/utilities/filters/itemCriteria";
import { listCells } from "@/utilities/map/geohash";
import type { MapContent } from "@/utilities/map/mapItems";
import { calculateBounds, type Viewport, ZOOM } from "@/utilities/map/viewport";

import { useDistanceLimit } from "./useActiveFilters";

/** Loads the distance filter's circle if there is one, and otherwise `viewport`. Null loads nothing. */
export function useAreaQuery(viewport: Viewport | null, criteria: ItemCriteria): UseQueryResult<MapContent> {
  const api = useApi();
  const queryClient = useQueryClient();
  const distanceLimit = useDistanceLimit();
  const hasBlocks = Boolean(useBlockList().data?.users.length);

  function createRequest(): AreaRequest {
    if (!viewport) return { cells: [], criteria, allowsClusters: true, sendsToken: false };
    if (distanceLimit) return createNearbyRequest(distanceLimit.center, distanceLimit.radiusKm, criteria);
    return findCoveringRequest(queryClient, {
      cells: listCells(calculateBounds(viewport)),
      criteria,
      // From this zoom on, one cell is larger than a phone's screen, so a cluster could not split further.
      allowsClusters: viewport.camera.zoom < ZOOM.district,
      sendsToken: hasBlocks
    });
  }

  const request = createRequest();
  const query = useQuery({ ...createAreaQuery(api, request), enabled: viewport !== null });

  useLiveUpdates({ cells: request.cells });
  useEffect(() => removeOldestAreas(queryClient), [queryClient, query.dataUpdatedAt]);
  return query;
}
