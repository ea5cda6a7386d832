import { keepPreviousData, queryOptions } from "@tanstack/react-query";

import type { Coordinates } from "@/utilities/geo/coordinates";
import { encodeCell, PRIVATE_CELL_LENGTH } from "@/utilities/map/geohash";

import { getResponseData, type Api, type Schemas } from "./client";
import { geocodeKeys } from "./queryKeys";

export type PlaceResult = Schemas["GeocodeResult"];

export const MIN_SEARCH_LENGTH = 2;
export const MAX_SEARCH_LENGTH = 120;

export function createPlaceSearchQuery(api: Api, text: string, biasCenter?: Coordinates | null) {
  const query = { q: text, geohash: biasCenter ? encodeCell(biasCenter, PRIVATE_CELL_LENGTH) : undefined };
  return queryOptions({
    queryKey: [...geocodeKeys.all, "search", query],
    queryFn: async ({ signal }) =>
      (await getResponseData(api.anonymousClient.GET("/geocode", { params: { query }, signal }))).results,
    enabled: text.length >= MIN_SEARCH_LENGTH,
    placeholderData: keepPreviousData
  });
}

/** The towns of the coarse cell around a private point. The device picks the nearest. */
export function createNearbyTownsQuery(api: Api, point: Coordinates) {
  const query = { geohash: encodeCell(point, PRIVATE_CELL_LENGTH) };
  return queryOptions({
    queryKey: [...geocodeKeys.all, "towns", query],
    queryFn: async ({ signal }) =>
      (await getResponseData(api.anonymousClient.GET("/geocode/reverse", { params: { query }, signal })))
        .towns
  });
}
