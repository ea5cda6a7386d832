// Node has the whole Intl API, so the polyfills that Hermes gets are forced here.
import i18next, { changeLanguage } from "i18next";

import { formatDayAndTime } from "@/utilities/format/dates";
import { formatEntryFee } from "@/utilities/format/numbers";

import { SAMPLE_NOW } from "../../dev/inMemoryApi/factories";

beforeAll(() =>
  jest.isolateModules(() => {
    jest.requireActual("@formatjs/intl-numberformat/polyfill-force.js");
    jest.requireActual("@formatjs/intl-datetimeformat/polyfill-force.js");
    const { loadDateLocaleData } = jest.requireActual("@/i18n/intlPolyfills");
    i18next.on("languageChanged", (locale) => jest.isolateModules(() => loadDateLocaleData(locale)));
  })
);

it.each([
  ["en-IE", "Europe/Dublin", /^Saturday,? 12 June, 12:00$/],
  ["fr-CA", "America/Toronto", /^Samedi 12 juin, 07\sh\s00$/],
  ["en-GB", "Asia/Bangkok", /^Saturday,? 12 June, 18:00$/],
  ["en-US", "America/Toronto", /^Saturday, June 12, 7:00\sAM$/],
  ["fr-FR", "Europe/Paris", /^Samedi 12 juin, 13:00$/]
])("formats a start for %s in %s", async (locale, timeZone, expectedText) => {
  await changeLanguage(locale);

  expect(formatDayAndTime({ startAt: "2027-06-12T11:00:00Z", timeZone }, SAMPLE_NOW)).toMatch(expectedText);
});

it("formats a fee", async () => {
  await changeLanguage("fr-FR");

  expect(formatEntryFee({ entryFee: 7.5, entryFeeUnit: "team", currency: "EUR" })).toMatch(
    /^7,50\s€ \/ équipe$/
  );
});
