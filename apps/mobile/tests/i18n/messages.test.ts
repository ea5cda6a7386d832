import { en } from "@/i18n/en";
import { fr } from "@/i18n/fr";
import { chooseLocale } from "@/i18n/locale";

function listPlaceholders(messages, prefix = "") {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === "string"
      ? [...new Set(value.match(/{{\w+}}/g))].sort().map((placeholder) => `${prefix}${key} ${placeholder}`)
      : listPlaceholders(value, `${prefix}${key}.`)
  );
}

it("has the same placeholders in French as in English", () => {
  expect(listPlaceholders(fr).sort()).toEqual(listPlaceholders(en).sort());
});

it("has no breaking space before French double punctuation or inside guillemets", () => {
  expect(JSON.stringify(fr).match(/.{0,20}( [?!:;»]|« )/g)).toBeNull();
});

it.each([
  [["fr-CA", "en-CA"], "fr-CA"],
  [["de-CH", "fr-CH"], "fr-CH"],
  [["th-TH"], "en-GB"]
])("chooses from the device locales %j the locale %s", (languageTags, expectedLocale) => {
  const deviceLocales = languageTags.map((languageTag) => ({
    languageTag,
    languageCode: languageTag.slice(0, 2)
  }));

  expect(chooseLocale(deviceLocales)).toBe(expectedLocale);
});
