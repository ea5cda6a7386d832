import { formatDistance, formatEntryFee } from "@/utilities/format/numbers";

it.each([
  [1.24, "1.2\u00a0km"],
  [26.6, "27\u00a0km"]
])("formats %d km as %s", (distanceKm, expectedText) => {
  expect(formatDistance(distanceKm)).toBe(expectedText);
});

it.each([
  [15, "team", "€15 / team"],
  [7.5, "player", "€7.50 / player"],
  [0, "team", "Free"]
])("formats %d EUR per %s as %s", (entryFee, entryFeeUnit, expectedText) => {
  expect(formatEntryFee({ entryFee, entryFeeUnit, currency: "EUR" })).toBe(expectedText);
});
