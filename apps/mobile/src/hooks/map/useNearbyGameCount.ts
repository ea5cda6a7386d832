import { useQuery } from "@tanstack/react-query";

import { createNearbyRequest, createAreaQuery } from "@/api/mapItems";
import { useHiddenGameIds } from "@/hooks/moderation/useHiddenGameIds";
import { useNow } from "@/hooks/useNow";
import { useApi } from "@/providers/ServicesProvider";
import { useFiltersStore } from "@/stores/filtersStore";
import { filterContent } from "@/utilities/filters/filterContent";
import { createItemCriteria } from "@/utilities/filters/itemCriteria";
import type { Coordinates } from "@/utilities/geo/coordinates";

const DEFAULT_RADIUS_KM = 10;

interface NearbyGameCount {
  /** Undefined until the area has loaded. */
  gameCount: number | undefined;
  radiusKm: number;
  isError: boolean;
}

/** Counts the games within the distance filter that pass the date, format and free-seat filters. */
export function useNearbyGameCount(center: Coordinates): NearbyGameCount {
  const filters = useFiltersStore();
  const hiddenGameIds = useHiddenGameIds();
  const now = useNow();
  const radiusKm = filters.maxDistanceKm ?? DEFAULT_RADIUS_KM;
  const criteria = createItemCriteria({ ...filters, kind: "games" }, now);
  const { data, isError } = useQuery(
    createAreaQuery(useApi(), createNearbyRequest(center, radiusKm, criteria))
  );
  const content =
    data && filterContent(data, { criteria, distanceLimit: { center, radiusKm }, hiddenGameIds, now });
  return { gameCount: content?.items.length, radiusKm, isError };
}
