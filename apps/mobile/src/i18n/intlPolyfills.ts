// Hermes lacks Intl.PluralRules, which i18next needs, and the zone offsets that @date-fns/tz reads.
import "@formatjs/intl-getcanonicallocales/polyfill.js";
import "@formatjs/intl-locale/polyfill.js";
import "@formatjs/intl-pluralrules/polyfill.js";
import "@formatjs/intl-pluralrules/locale-data/en.js";
import "@formatjs/intl-pluralrules/locale-data/fr.js";
import "@formatjs/intl-numberformat/polyfill.js";
import "@formatjs/intl-numberformat/locale-data/en.js";
import "@formatjs/intl-numberformat/locale-data/en-AU.js";
import "@formatjs/intl-numberformat/locale-data/en-CA.js";
import "@formatjs/intl-numberformat/locale-data/en-GB.js";
import "@formatjs/intl-numberformat/locale-data/fr.js";
import "@formatjs/intl-numberformat/locale-data/fr-CA.js";
import "@formatjs/intl-numberformat/locale-data/fr-CH.js";
import "@formatjs/intl-datetimeformat/polyfill.js";
import "@formatjs/intl-datetimeformat/locale-data/en.js";
import "@formatjs/intl-datetimeformat/add-all-tz.js";

/* eslint-disable @typescript-eslint/no-require-imports -- the data must load on demand and synchronously */
const dateLocaleLoaders = {
  "en-AU": () => require("@formatjs/intl-datetimeformat/locale-data/en-AU.js"),
  "en-CA": () => require("@formatjs/intl-datetimeformat/locale-data/en-CA.js"),
  en: () => require("@formatjs/intl-datetimeformat/locale-data/en-GB.js"),
  "fr-CA": () => require("@formatjs/intl-datetimeformat/locale-data/fr-CA.js"),
  "fr-CH": () => require("@formatjs/intl-datetimeformat/locale-data/fr-CH.js"),
  fr: () => require("@formatjs/intl-datetimeformat/locale-data/fr.js")
};
/* eslint-enable @typescript-eslint/no-require-imports */

/**
 * Loads the date patterns of `locale`, or else of its language. Each set takes about 200 ms to parse without
 * a JIT compiler, so start-up pays only for this one and for en-US, which @date-fns/tz uses.
 */
export function loadDateLocaleData(locale: string): void {
  if (locale === "en-US") return;
  const [, loadData] = Object.entries(dateLocaleLoaders).find(([prefix]) => locale.startsWith(prefix)) ?? [];
  loadData?.();
}
