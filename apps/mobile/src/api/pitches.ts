import { queryOptions } from "@tanstack/react-query";

import type { Coordinates } from "@/utilities/geo/coordinates";
import { encodeCell } from "@/utilities/map/geohash";

import { getResponseData, type Api } from "./client";
import { geocodeKeys } from "./queryKeys";

/** The time zone, the currency and the towns of the cell around `point`. */
export function createPitchAreaQuery({ anonymousClient }: Api, point: Coordinates) {
  const query = { geohash: encodeCell(point) };
  return queryOptions({
    queryKey: [...geocodeKeys.all, "area", query],
    queryFn: ({ signal }) =>
      getResponseData(anonymousClient.GET("/geocode/reverse", { params: { query }, signal })),
    staleTime: Infinity
  });
}

export function createKnownPitchesQuery({ anonymousClient }: Api, cells: string[]) {
  const query = { bounds: cells.join(",") };
  return queryOptions({
    queryKey: [...geocodeKeys.all, "pitches", query],
    queryFn: async ({ signal }) =>
      (await getResponseData(anonymousClient.GET("/geocode/pitches", { params: { query }, signal }))).pitches,
    enabled: cells.length > 0
  });
}
