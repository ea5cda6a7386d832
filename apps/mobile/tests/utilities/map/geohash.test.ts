import { calculateCircleBounds } from "@/utilities/map/bounds";
import { areCellsCovered, encodeCell, listCells } from "@/utilities/map/geohash";
import { calculateBounds } from "@/utilities/map/viewport";

const LYON = { lat: 45.764, lng: 4.835 };
const size = { width: 390, height: 520 };

function listViewportCells(center, zoom) {
  return listCells(calculateBounds({ camera: { center, zoom }, size }));
}

it("never encodes more than 5 characters", () => {
  expect(encodeCell(LYON, 9)).toBe("u05kq");
});

it.each([
  [20, 5],
  [13, 5],
  [10, 4],
  [7, 3],
  [5, 2],
  [0, 1]
])("covers zoom %d with at most 32 cells of %d characters", (zoom, expectedLength) => {
  const cells = listViewportCells(LYON, zoom);

  expect(cells).toContain(encodeCell(LYON, expectedLength));
  expect(cells.length).toBeLessThanOrEqual(32);
});

it("covers both sides of the antimeridian and nothing between", () => {
  const cells = listCells({ south: -17, north: -16.5, west: 179, east: -179 });

  expect(new Set(cells.map((cell) => cell[0]))).toEqual(new Set(["2", "r"]));
});

it("covers the world with its 32 cells", () => {
  expect(listCells(calculateCircleBounds(LYON, 20_000))).toHaveLength(32);
});

it("respects a maximum length", () => {
  expect(listCells(calculateCircleBounds(LYON, 1), 4)).toEqual(["u05k"]);
});

it.each([
  [["u05kq"], ["u05k"], true],
  [["u05kq", "u05m0"], ["u05k"], false],
  [["u05k"], ["u05kq"], false]
])("areCellsCovered(%j, %j) is %s", (cells, coveringCells, expected) => {
  expect(areCellsCovered(cells, coveringCells)).toBe(expected);
});
