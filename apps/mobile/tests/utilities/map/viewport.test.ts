import { isWithinBounds } from "@/utilities/map/bounds";
import { calculateBounds, fitCamera, measureOffset } from "@/utilities/map/viewport";

const size = { width: 400, height: 600 };
const fitOptions = { size, insets: { top: 150, bottom: 50, horizontal: 40 }, maxZoom: 14 };

it("spans half the longitudes in 256 pixels at zoom 1", () => {
  const camera = { center: { lat: 0, lng: 0 }, zoom: 1 };

  const bounds = calculateBounds({ camera, size: { width: 256, height: 256 } });

  expect(bounds).toEqual({
    west: -90,
    east: 90,
    north: expect.closeTo(66.51),
    south: expect.closeTo(-66.51)
  });
});

it.each([
  [179.9, true],
  [-179.9, true],
  [0, false]
])("across the antimeridian, longitude %d is in view: %s", (lng, expected) => {
  const bounds = calculateBounds({ camera: { center: { lat: -16.8, lng: 180 }, zoom: 8 }, size });

  expect(isWithinBounds({ lat: -16.8, lng }, bounds)).toBe(expected);
});

it("fits the outermost positions on the insets", () => {
  const [north, south] = [48.85, 43.3].map((lat) => ({ lat, lng: 4 }));

  const camera = fitCamera([north, south], fitOptions);

  expect(measureOffset(camera, north).y).toBeCloseTo(-150);
  expect(measureOffset(camera, south).y).toBeCloseTo(250);
});

it("fits a single position at maxZoom", () => {
  expect(fitCamera([{ lat: 45, lng: 4 }], fitOptions).zoom).toBe(14);
});

it("fits across the antimeridian by the short way", () => {
  const positions = [179.9, -179.9].map((lng) => ({ lat: -16.8, lng }));

  expect(Math.abs(fitCamera(positions, fitOptions).center.lng)).toBeCloseTo(180);
});
