import { useMemo } from "react";

import { useFiltersStore } from "@/stores/filtersStore";
import { useSessionUser } from "@/stores/sessionStore";
import type { DistanceLimit } from "@/utilities/filters/filterContent";
import type { Filters } from "@/utilities/filters/filters";

import { useDistanceOrigin } from "./useDistanceOrigin";

/** The stored filters, without a role for a visitor and without a distance that has no origin. */
export function useActiveFilters(): Filters {
  const filters = useFiltersStore();
  const isSignedIn = useSessionUser() !== null;
  const hasOrigin = useDistanceOrigin() !== null;
  return useMemo(
    () => ({
      ...filters,
      role: isSignedIn ? filters.role : "all",
      maxDistanceKm: hasOrigin ? filters.maxDistanceKm : null
    }),
    [filters, hasOrigin, isSignedIn]
  );
}

export function useDistanceLimit(): DistanceLimit | null {
  const radiusKm = useFiltersStore((filters) => filters.maxDistanceKm);
  const center = useDistanceOrigin()?.coordinates;
  return useMemo(() => (center && radiusKm ? { center, radiusKm } : null), [center, radiusKm]);
}
