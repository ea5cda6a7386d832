import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useRef } from "react";

import { createNearbyRequest, createAreaQuery } from "@/api/mapItems";
import { useApi } from "@/providers/ServicesProvider";
import { createItemCriteria } from "@/utilities/filters/itemCriteria";
import { countItems, EMPTY_CONTENT, listPositions, type MapContent } from "@/utilities/map/mapItems";
import { selectNearestPositions } from "@/utilities/map/nearestPositions";
import { isSameCamera, type MapCamera, ZOOM } from "@/utilities/map/viewport";

import { useActiveFilters } from "./useActiveFilters";
import type { MapResults } from "./useMapResults";
import type { ViewportController } from "./useMapViewport";

/** The last one covers the world. */
const SEARCH_RADII_KM = [100, 600, 20_000];

/** Fits the map once when only tournaments, or only the user's own items, become what it shows. */
export function useFitToResults({ viewport, fitPositions }: ViewportController, results: MapResults): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const filters = useActiveFilters();
  const hasRole = filters.role !== "all";
  const fitKey = hasRole || filters.kind === "tournaments" ? `${filters.kind}:${filters.role}` : null;
  const fittedKeyRef = useRef<string | null>(null);

  async function searchFurther({ center }: MapCamera): Promise<MapContent> {
    // The agenda and the distance filter's circle are loaded whole.
    if (hasRole || filters.maxDistanceKm !== null) return results.loadedContent;
    const criteria = createItemCriteria(filters, new Date());
    for (const radiusKm of SEARCH_RADII_KM) {
      const request = { ...createNearbyRequest(center, radiusKm, criteria), allowsClusters: true };
      const content = await queryClient.fetchQuery(createAreaQuery(api, request));
      if (countItems(content) > 0) return content;
    }
    return EMPTY_CONTENT;
  }

  const fitToNearest = useEffectEvent(
    (content: MapContent, searchedCamera: MapCamera, searchedKey: string | null) => {
      // The user has moved the map or changed the filter during the search.
      if (!viewport || !isSameCamera(viewport.camera, searchedCamera) || fitKey !== searchedKey) return;
      const positions = selectNearestPositions(listPositions(content), searchedCamera.center);
      fitPositions(positions, content.clusters.length > 0 ? ZOOM.region : ZOOM.town);
    }
  );

  const fitToResults = useEffectEvent(() => {
    if (!viewport) return;
    const { visibleContent } = results;
    if (countItems(visibleContent) > 0) {
      const maxZoom = visibleContent.clusters.length > 0 ? viewport.camera.zoom : ZOOM.district;
      return fitPositions(listPositions(visibleContent), maxZoom);
    }
    // A failed search leaves the map where it is, with its empty state.
    void searchFurther(viewport.camera)
      .catch(() => EMPTY_CONTENT)
      .then((content) => fitToNearest(content, viewport.camera, fitKey));
  });

  useEffect(() => {
    if (fitKey === fittedKeyRef.current || (fitKey !== null && results.status !== "ready")) return;
    fittedKeyRef.current = fitKey;
    if (fitKey !== null) fitToResults();
  }, [fitKey, results.status]);
}
