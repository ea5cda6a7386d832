import { encodeCell } from "@/utilities/map/geohash";

import { defineRoute } from "../defineRoute";

interface Item {
  lat: number;
  lng: number;
  status: string;
}

/** Applies only `bounds`: the app applies the other filters again on the device. */
function listItemsInCells<Listed extends Item>(items: Listed[], query: URLSearchParams): Listed[] {
  const cells = query.get("bounds")?.split(",") ?? [];
  return items.filter(
    (item) => item.status !== "cancelled" && cells.some((cell) => encodeCell(item).startsWith(cell))
  );
}

export const mapItemsRoutes = [
  defineRoute("get", "/games", ({ state, query }) => ({
    games: listItemsInCells(state.games, query),
    clusters: [],
    nextCursor: null
  })),
  defineRoute("get", "/tournaments", ({ state, query }) => ({
    tournaments: listItemsInCells(state.tournaments, query),
    clusters: [],
    nextCursor: null
  }))
];
