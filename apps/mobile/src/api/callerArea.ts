import type { Coordinates } from "@/utilities/geo/coordinates";

import { getResponseData, type Api } from "./client";

/** The rough area of the caller's IP address, or else of `countryCode`. */
export async function fetchCallerArea(
  { anonymousClient }: Api,
  countryCode?: string
): Promise<Coordinates | null> {
  const { area } = await getResponseData(
    anonymousClient.GET("/geocode/ip", { params: { query: { countryCode } } })
  );
  return area && { lat: area.lat, lng: area.lng };
}
