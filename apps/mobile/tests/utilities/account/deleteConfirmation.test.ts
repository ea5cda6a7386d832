import { isDeleteConfirmation } from "@/utilities/account/deleteConfirmation";

it.each([
  ["DELETE", "en", true],
  ["Delete ", "en", true],
  ["DELET", "en", false],
  ["", "en", false],
  ["SUPPRIMER", "en", false],
  ["supprimer", "fr", true],
  ["DELETE", "fr", true]
] as const)("isDeleteConfirmation(%j, %s) is %s", (typedText, language, expected) => {
  expect(isDeleteConfirmation(typedText, language)).toBe(expected);
});
