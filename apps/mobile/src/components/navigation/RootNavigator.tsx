import { DarkTheme, DefaultTheme, Stack, ThemeProvider as NavigationThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useMemo } from "react";

import { AgendaSync } from "@/components/agenda/AgendaSync";
import { LiveUpdatesConnection } from "@/components/live/LiveUpdatesConnection";
import { BackgroundMusic } from "@/components/sound/BackgroundMusic";
import { ToastHost } from "@/components/ui/ToastHost";
import { useTheme } from "@/theme";
import { useSystemAppearance } from "@/theme/useSystemAppearance";

/** These slide up, but stay in the stack: iOS would draw a native modal above the toasts. */
const MODAL_ROUTE_NAMES = [
  "sign-in",
  "post-game",
  "announce-tournament",
  "import-season",
  "game/[id]/edit",
  "tournament/[id]/edit"
];

export function RootNavigator() {
  const { colors, isDark } = useTheme();
  useSystemAppearance();
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);

  return (
    <NavigationThemeProvider value={navigationTheme}>
      <StatusBar style={isDark ? "light" : "dark"} />
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          animation: MODAL_ROUTE_NAMES.includes(route.name) ? "slide_from_bottom" : "default"
        })}
      />
      <AgendaSync />
      <LiveUpdatesConnection />
      <BackgroundMusic />
      <ToastHost />
    </NavigationThemeProvider>
  );
}
