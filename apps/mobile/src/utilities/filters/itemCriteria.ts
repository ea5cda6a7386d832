import type { MapItem } from "@/utilities/map/mapItems";

import { type DateInterval, getDateInterval } from "./dateInterval";
import type { Filters } from "./filters";

type SharedCriteria = DateInterval & Pick<Filters, "formats">;

/** The filters that the server can apply, as the query parameters of each kind. Null hides a kind. */
export interface ItemCriteria {
  games: (SharedCriteria & Pick<Filters, "freeSeatsOnly">) | null;
  tournaments: (SharedCriteria & Pick<Filters, "categories" | "approvedOnly" | "hasPoster">) | null;
}

export function createItemCriteria(filters: Filters, now: Date): ItemCriteria {
  const { kind, formats, freeSeatsOnly, categories, approvedOnly, hasPoster } = filters;
  const shared = { ...getDateInterval(filters, now), formats };
  return {
    games: kind === "tournaments" ? null : { ...shared, freeSeatsOnly },
    tournaments: kind === "games" ? null : { ...shared, categories, approvedOnly, hasPoster }
  };
}

/** Applies `criteria` on the device, for items that come from the agenda or from the offline cache. */
export function matchesCriteria(item: MapItem, { games, tournaments }: ItemCriteria): boolean {
  if (item.kind === "game") {
    return games !== null && matchesShared(item, games) && (!games.freeSeatsOnly || item.pin.freeSeats > 0);
  }
  return (
    tournaments !== null &&
    matchesShared(item, tournaments) &&
    isAllowed(item.pin.category, tournaments.categories) &&
    (!tournaments.approvedOnly || item.pin.approved) &&
    (!tournaments.hasPoster || item.pin.thumbnailUrl !== null)
  );
}

function matchesShared({ pin }: MapItem, { from, to, formats }: SharedCriteria): boolean {
  const startTime = Date.parse(pin.startAt);
  return (
    isAllowed(pin.format, formats) &&
    (!from || startTime >= Date.parse(from)) &&
    (!to || startTime < Date.parse(to))
  );
}

function isAllowed<Value>(value: Value, allowedValues: Value[]): boolean {
  return allowedValues.length === 0 || allowedValues.includes(value);
}
