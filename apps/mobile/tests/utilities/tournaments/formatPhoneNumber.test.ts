import { formatPhoneNumber } from "@/utilities/tournaments/formatPhoneNumber";

it.each([
  ["FR", "06 39 98 12 34"],
  ["GB", "+33 6 39 98 12 34"],
  [null, "+33 6 39 98 12 34"]
])("formats a French number for regionCode=%s", (regionCode, expectedText) => {
  expect(formatPhoneNumber("+33639981234", regionCode)).toBe(expectedText);
});
