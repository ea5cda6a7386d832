import i18next from "i18next";

export type Language = "en" | "fr";

interface DeviceLocale {
  languageCode: string | null;
  languageTag: string;
}

/** The first of the device's locales that the app speaks, such as "fr-CA"; else British English. */
export function chooseLocale(deviceLocales: readonly DeviceLocale[]): string {
  const locale = deviceLocales.find(({ languageCode }) => languageCode === "en" || languageCode === "fr");
  return locale?.languageTag ?? "en-GB";
}

/** The full locale for dates and numbers: it decides between "18:00" and "6:00 PM". */
export function getFormatLocale(): string {
  return i18next.language;
}

export function getLanguage(): Language {
  return i18next.resolvedLanguage === "fr" ? "fr" : "en";
}
