import { getLocales, type Locale } from "expo-localization";
import i18next, { changeLanguage, use as registerPlugin } from "i18next";
import { initReactI18next } from "react-i18next";

import { en } from "./en";
import { fr } from "./fr";
import { loadDateLocaleData } from "./intlPolyfills";
import { chooseLocale } from "./locale";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof en;
  }
}

i18next.on("languageChanged", loadDateLocaleData);

void registerPlugin(initReactI18next).init({
  resources: { en, fr },
  lng: chooseLocale(getLocales()),
  fallbackLng: "en",
  defaultNS: "common",
  initAsync: false,
  // React renders every value as text, so HTML escaping would only show entities.
  interpolation: { escapeValue: false }
});

export function applyDeviceLanguage(deviceLocales: readonly Locale[]): void {
  const locale = chooseLocale(deviceLocales);
  if (locale !== i18next.language) void changeLanguage(locale);
}
