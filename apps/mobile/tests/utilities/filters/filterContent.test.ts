import { filterContent } from "@/utilities/filters/filterContent";
import { countActiveFilters, DEFAULT_FILTERS } from "@/utilities/filters/filters";
import { createItemCriteria } from "@/utilities/filters/itemCriteria";

import { createGame, createTournament, SAMPLE_NOW } from "../../../dev/inMemoryApi/factories";

const items = [
  { kind: "tournament", pin: createTournament({ id: "plain" }) },
  {
    kind: "tournament",
    pin: createTournament({ id: "approved", approved: true, thumbnailUrl: "/poster", category: "women" })
  },
  {
    kind: "game",
    pin: createGame({ id: "saturday-full", totalPlayers: 2, startAt: "2027-06-05T08:00:00Z" })
  },
  { kind: "game", pin: createGame({ id: "today" }) },
  { kind: "game", pin: createGame({ id: "started", startAt: "2027-06-01T12:59:00Z" }) }
];

function listIds(filters, hiddenGameIds = []) {
  const content = filterContent(
    { items, clusters: [] },
    {
      criteria: createItemCriteria({ ...DEFAULT_FILTERS, ...filters }, SAMPLE_NOW),
      distanceLimit: null,
      hiddenGameIds: new Set(hiddenGameIds),
      now: SAMPLE_NOW
    }
  );
  return content.items.map(({ pin }) => pin.id);
}

it.each([
  [{}, ["today", "saturday-full", "plain", "approved"]],
  [{ kind: "games" }, ["today", "saturday-full"]],
  [{ kind: "tournaments" }, ["plain", "approved"]],
  [{ dateRange: "today" }, ["today"]],
  [{ dateRange: "weekend" }, ["saturday-full"]],
  [{ formats: ["triples", "melee"] }, ["plain", "approved"]],
  [{ freeSeatsOnly: true }, ["today", "plain", "approved"]],
  [{ approvedOnly: true }, ["today", "saturday-full", "approved"]],
  [{ hasPoster: true }, ["today", "saturday-full", "approved"]],
  [{ categories: ["open"] }, ["today", "saturday-full", "plain"]]
])("%j keeps %j", (filters, expectedIds) => {
  expect(listIds(filters)).toEqual(expectedIds);
});

it("leaves out the games of blocked organizers", () => {
  expect(listIds({ kind: "games" }, ["today"])).toEqual(["saturday-full"]);
});

it.each([
  [{}, 0],
  [{ formats: ["singles", "doubles"], maxDistanceKm: 5 }, 2],
  [{ kind: "games", approvedOnly: true }, 1],
  [{ kind: "tournaments", freeSeatsOnly: true }, 1]
])("%j counts as %d active filters", (filters, expectedCount) => {
  expect(countActiveFilters({ ...DEFAULT_FILTERS, ...filters })).toBe(expectedCount);
});
