import * as v from "valibot";

import type { PlaceResult } from "@/api/placeSearch";

import { createDeviceStore, createListSchema } from "./createDeviceStore";

const MAX_RECENT_COUNT = 6;

const placeResultSchema: v.GenericSchema<unknown, PlaceResult> = v.object({
  kind: v.picklist(["town", "pitch", "campsite", "address"]),
  name: v.string(),
  address: v.string(),
  region: v.nullable(v.string()),
  country: v.nullable(v.string()),
  countryCode: v.nullable(v.string()),
  lat: v.number(),
  lng: v.number(),
  timeZone: v.string(),
  isApproximate: v.boolean()
});

export const useRecentSearchesStore = createDeviceStore({
  name: "recentSearches",
  version: 1,
  schema: v.object({ results: createListSchema(placeResultSchema) })
});

export function getResultKey({ name, lat, lng }: PlaceResult): string {
  return `${name} ${lat} ${lng}`;
}

export function addRecentSearch(result: PlaceResult): void {
  useRecentSearchesStore.setState(({ results }) => {
    const otherResults = results.filter((other) => getResultKey(other) !== getResultKey(result));
    return { results: [result, ...otherResults].slice(0, MAX_RECENT_COUNT) };
  });
}

export function clearRecentSearches(): void {
  useRecentSearchesStore.setState({ results: [] });
}
