// Hermes lacks Intl.PluralRules, which i18next needs, and the zone offsets that @date-fns/tz reads.
// The polyfill takes UTC as the default zone, so every date format must name its `timeZone`.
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
import "@formatjs/intl-datetimeformat/locale-data/en-AU.js";
import "@formatjs/intl-datetimeformat/locale-data/en-CA.js";
import "@formatjs/intl-datetimeformat/locale-data/en-GB.js";
import "@formatjs/intl-datetimeformat/locale-data/fr.js";
import "@formatjs/intl-datetimeformat/locale-data/fr-CA.js";
import "@formatjs/intl-datetimeformat/locale-data/fr-CH.js";
import "@formatjs/intl-datetimeformat/add-all-tz.js";
