import { queryOptions } from "@tanstack/react-query";

import type { ItemCriteria } from "@/utilities/filters/itemCriteria";
import { calculateCircleBounds } from "@/utilities/map/bounds";
import { listCells, PRIVATE_CELL_LENGTH } from "@/utilities/map/geohash";
import type { MapContent } from "@/utilities/map/mapItems";
import type { Coordinates } from "@/utilities/geo/coordinates";

import { getResponseData, type Api } from "./client";
import { offlineQueryOptions } from "./offlineCache";
import { mapKeys } from "./queryKeys";

export interface AreaRequest {
  cells: string[];
  criteria: ItemCriteria;
  /** Lets the server answer with counts when there are too many pins. Otherwise every page is loaded. */
  allowsClusters: boolean;
  /** The token lets the server leave out blocked organizers, but ties the area to the account. */
  sendsToken: boolean;
}

export const AREA_QUERY_KEY = [...mapKeys.all, "area"] as const;

/** Every pin around a saved place or the device's position, by coarse cells and without the token. */
export function createNearbyRequest(
  center: Coordinates,
  radiusKm: number,
  criteria: ItemCriteria
): AreaRequest {
  const cells = listCells(calculateCircleBounds(center, radiusKm), PRIVATE_CELL_LENGTH);
  return { cells, criteria, allowsClusters: false, sendsToken: false };
}

async function fetchPages<Page extends { nextCursor: string | null }>(
  fetchPage: (cursor?: string) => Promise<Page>
): Promise<Page[]> {
  let page = await fetchPage();
  const pages = [page];
  while (page.nextCursor) {
    page = await fetchPage(page.nextCursor);
    pages.push(page);
  }
  return pages;
}

async function fetchArea(api: Api, request: AreaRequest, signal: AbortSignal): Promise<MapContent> {
  const { games, tournaments } = request.criteria;
  const area = { bounds: request.cells.join(","), clustered: request.allowsClusters };
  const gamesClient = request.sendsToken ? api.client : api.anonymousClient;

  const [gamePages, tournamentPages] = await Promise.all([
    games
      ? fetchPages((cursor) =>
          getResponseData(
            gamesClient.GET("/games", { params: { query: { ...area, ...games, cursor } }, signal })
          )
        )
      : [],
    tournaments
      ? fetchPages((cursor) => {
          const query = { ...area, ...tournaments, cursor };
          return getResponseData(api.anonymousClient.GET("/tournaments", { params: { query }, signal }));
        })
      : []
  ]);

  return {
    items: [
      ...gamePages.flatMap((page) => page.games.map((pin) => ({ kind: "game" as const, pin }))),
      ...tournamentPages.flatMap((page) =>
        page.tournaments.map((pin) => ({ kind: "tournament" as const, pin }))
      )
    ],
    clusters: [
      ...gamePages.flatMap((page) => page.clusters.map((cluster) => ({ ...cluster, kind: "game" as const }))),
      ...tournamentPages.flatMap((page) =>
        page.clusters.map((cluster) => ({ ...cluster, kind: "tournament" as const }))
      )
    ]
  };
}

export function createAreaQuery(api: Api, request: AreaRequest) {
  return queryOptions({
    ...offlineQueryOptions,
    queryKey: [...AREA_QUERY_KEY, request],
    queryFn: ({ signal }) => fetchArea(api, request, signal)
  });
}
