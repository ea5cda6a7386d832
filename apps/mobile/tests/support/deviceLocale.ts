import { getLocales } from "expo-localization";

export function setDeviceLocale(languageTag: string) {
  const [languageCode, regionCode] = languageTag.split("-");
  jest.mocked(getLocales).mockReturnValue([{ languageTag, languageCode, regionCode }]);
}
