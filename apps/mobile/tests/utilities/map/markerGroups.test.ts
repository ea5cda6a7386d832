import { countItems } from "@/utilities/map/mapItems";
import { groupMarkers } from "@/utilities/map/markerGroups";
import { selectNearestPositions } from "@/utilities/map/nearestPositions";

import { createGame } from "../../../dev/inMemoryApi/factories";

function createItem(id, lat, lng = 4.83) {
  return { kind: "game", pin: createGame({ id, lat, lng }) };
}

it.each([
  [12, 1],
  [16, 2]
])("at zoom %d, two games 300 m apart make %d groups", (zoom, expectedCount) => {
  const items = [createItem("south", 45.76), createItem("north", 45.7627)];

  expect(groupMarkers({ items, clusters: [] }, zoom)).toHaveLength(expectedCount);
});

it("adds a server cluster's count to the items that it overlaps", () => {
  const clusters = [{ kind: "tournament", lat: 45.76, lng: 4.83, itemCount: 400 }];

  const groups = groupMarkers({ items: [createItem("game", 45.76)], clusters }, 6);

  expect(groups.map((group) => countItems(group))).toEqual([401]);
});

it("loses no item when it coarsens the groups to fit the marker limit", () => {
  const items = Array.from({ length: 400 }, (_, index) => createItem(`game-${index}`, 40 + index / 100));

  const groups = groupMarkers({ items, clusters: [] }, 16);

  expect(groups.length).toBeLessThan(80);
  expect(groups.flatMap((group) => group.items)).toHaveLength(400);
});

it("leaves a far outlier out of the nearest positions", () => {
  const [near, further, outlier] = [46, 46.5, 60].map((lat) => ({ lat, lng: 4 }));

  expect(selectNearestPositions([outlier, further, near], { lat: 45, lng: 4 })).toEqual([near, further]);
});
