import { useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";

import { findLastContentWithin } from "@/api/loadedAreas";
import { useHiddenGameIds } from "@/hooks/moderation/useHiddenGameIds";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useNow } from "@/hooks/useNow";
import { filterContent } from "@/utilities/filters/filterContent";
import { createItemCriteria } from "@/utilities/filters/itemCriteria";
import { isWithinBounds } from "@/utilities/map/bounds";
import { EMPTY_CONTENT, filterByPosition, type MapContent } from "@/utilities/map/mapItems";
import { calculateBounds, type Viewport } from "@/utilities/map/viewport";

import { useActiveFilters, useDistanceLimit } from "./useActiveFilters";
import { useAreaQuery } from "./useAreaQuery";
import { useRoleQuery } from "./useRoleQuery";

export interface MapResults {
  /** In any status but "ready", the content comes from the last area that was loaded. */
  status: "loading" | "ready" | "offline" | "error";
  /** What passes the filters, in view or not. */
  loadedContent: MapContent;
  /** The one source of the markers, the list and the counts. */
  visibleContent: MapContent;
  retry: () => void;
}

function getStatus(query: UseQueryResult, isOnline: boolean): MapResults["status"] {
  if (query.data !== undefined) return "ready";
  if (!isOnline) return "offline";
  return query.isError && !query.isFetching ? "error" : "loading";
}

export function useMapResults(viewport: Viewport | null): MapResults {
  const queryClient = useQueryClient();
  const filters = useActiveFilters();
  const distanceLimit = useDistanceLimit();
  const hiddenGameIds = useHiddenGameIds();
  const isOnline = useIsOnline();
  const now = useNow();
  const criteria = useMemo(() => createItemCriteria(filters, now), [filters, now]);

  const hasRole = filters.role !== "all";
  const areaQuery = useAreaQuery(hasRole ? null : viewport, criteria);
  const roleQuery = useRoleQuery(filters.role);
  const query = hasRole ? roleQuery : areaQuery;

  const bounds = useMemo(() => viewport && calculateBounds(viewport), [viewport]);
  // The last pins stay on the map while the next ones load, and while offline.
  const content = query.data ?? (bounds && !hasRole ? findLastContentWithin(queryClient, bounds) : undefined);
  const loadedContent = useMemo(
    () => filterContent(content ?? EMPTY_CONTENT, { criteria, distanceLimit, hiddenGameIds, now }),
    [content, criteria, distanceLimit, hiddenGameIds, now]
  );
  const visibleContent = useMemo(
    () => filterByPosition(loadedContent, (position) => bounds !== null && isWithinBounds(position, bounds)),
    [bounds, loadedContent]
  );

  return {
    status: viewport ? getStatus(query, isOnline) : "loading",
    loadedContent,
    visibleContent,
    retry: () => void query.refetch()
  };
}
