import { DEFAULT_FILTERS, type Filters, filtersSchema } from "@/utilities/filters/filters";

import { createDeviceStore } from "./createDeviceStore";

export const useFiltersStore = createDeviceStore({ name: "filters", version: 1, schema: filtersSchema });

export function updateFilters(changes: Partial<Filters>): void {
  useFiltersStore.setState(changes);
}

export function resetFilters(): void {
  useFiltersStore.setState(DEFAULT_FILTERS);
}
