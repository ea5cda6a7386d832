import { isValidDisplayName, normalizeDisplayName } from "@/utilities/account/displayName";

it.each([
  ["  Camille ", "Camille"],
  ["Jean \u00a0 Moulin", "Jean Moulin"],
  ["Zoe\u0301", "Zoé"]
])("normalizeDisplayName turns %j into %j", (typedName, expected) => {
  expect(normalizeDisplayName(typedName)).toBe(expected);
});

it.each([
  ["A", false],
  ["Al", true],
  ["a".repeat(30), true],
  ["a".repeat(31), false],
  ["𠮷", false],
  ["𠮷".repeat(30), true]
])("isValidDisplayName(%j) is %s", (displayName, expected) => {
  expect(isValidDisplayName(displayName)).toBe(expected);
});
