import * as v from "valibot";

export const KINDS = ["all", "games", "tournaments"] as const;
export const DATE_RANGES = ["any", "today", "weekend", "custom"] as const;
export const ROLES = ["all", "organizing", "joined", "following"] as const;
export const FORMATS = ["singles", "doubles", "triples", "melee", "other"] as const;
export const CATEGORIES = ["open", "women", "veterans", "youth", "mixed", "other"] as const;
export const DISTANCE_RANGE_KM = { min: 1, max: 100 } as const;

const dateSchema = v.pipe(v.string(), v.isoDate());
const distanceSchema = v.pipe(
  v.number(),
  v.minValue(DISTANCE_RANGE_KM.min),
  v.maxValue(DISTANCE_RANGE_KM.max)
);

export const filtersSchema = v.object({
  kind: v.fallback(v.picklist(KINDS), "all"),
  dateRange: v.fallback(v.picklist(DATE_RANGES), "any"),
  /** Both days are included. Read only when `dateRange` is "custom". */
  customDates: v.fallback(v.nullable(v.object({ first: dateSchema, last: dateSchema })), null),
  role: v.fallback(v.picklist(ROLES), "all"),
  maxDistanceKm: v.fallback(v.nullable(distanceSchema), null),
  formats: v.fallback(v.array(v.picklist(FORMATS)), []),
  freeSeatsOnly: v.fallback(v.boolean(), false),
  categories: v.fallback(v.array(v.picklist(CATEGORIES)), []),
  approvedOnly: v.fallback(v.boolean(), false),
  hasPoster: v.fallback(v.boolean(), false)
});

export type Filters = v.InferOutput<typeof filtersSchema>;

export const DEFAULT_FILTERS: Filters = v.parse(filtersSchema, {});

/** Leaves out the filters of a kind that is hidden, since they change nothing. */
export function countActiveFilters(filters: Filters): number {
  const gameFilters = [filters.freeSeatsOnly];
  const tournamentFilters = [filters.categories.length > 0, filters.approvedOnly, filters.hasPoster];
  return [
    filters.kind !== "all",
    filters.dateRange !== "any",
    filters.role !== "all",
    filters.maxDistanceKm !== null,
    filters.formats.length > 0,
    ...(filters.kind === "tournaments" ? [] : gameFilters),
    ...(filters.kind === "games" ? [] : tournamentFilters)
  ].filter(Boolean).length;
}

/** Keeps the result sorted, so that the same choices give the same query key in any order. */
export function toggleValue<Value extends string>(values: Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value].sort();
}
