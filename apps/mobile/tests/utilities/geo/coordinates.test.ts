import { calculateDistanceKm } from "@/utilities/geo/coordinates";

it.each([
  ["from Lyon to Paris", { lat: 45.764, lng: 4.835 }, { lat: 48.857, lng: 2.352 }, 392],
  ["across the antimeridian", { lat: -16.8, lng: 179.9 }, { lat: -16.8, lng: -179.9 }, 21]
])("measures %s", (_description, from, to, expectedKm) => {
  expect(Math.round(calculateDistanceKm(from, to))).toBe(expectedKm);
});
