import { useFonts } from "expo-font";
import { useLocales } from "expo-localization";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState, type PropsWithChildren } from "react";
import { Platform } from "react-native";

import { GestureRoot } from "@/components/motion/GestureRoot";
import { applyDeviceLanguage } from "@/i18n/setup";
import { hydrateDeviceStores } from "@/stores/hydrateDeviceStores";
import { fontSources } from "@/theme/fonts";
import { ThemeProvider } from "@/theme/ThemeProvider";

import { QueryProvider } from "./QueryProvider";

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the stored settings and, on a phone, the fonts are loaded. */
export function AppProviders({ children }: PropsWithChildren) {
  const [isHydrated, setIsHydrated] = useState(false);
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const isReady = isHydrated && (areFontsLoaded || fontError !== null || Platform.OS === "web");
  const locales = useLocales();

  useEffect(() => {
    void hydrateDeviceStores().finally(() => setIsHydrated(true));
  }, []);
  // Android keeps the app running when the user changes the system language.
  useEffect(() => applyDeviceLanguage(locales), [locales]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ThemeProvider>
      <GestureRoot>
        <QueryProvider>{children}</QueryProvider>
      </GestureRoot>
    </ThemeProvider>
  );
}
