import { createContext, use, useMemo, type PropsWithChildren } from "react";
import { useColorScheme } from "react-native";

import { useSettingsStore } from "@/stores/settingsStore";

import { getColors, type Colors } from "./colors";
import type { ColorScheme, PaletteId } from "./palettes";

export interface Theme {
  colors: Colors;
  scheme: ColorScheme;
  isDark: boolean;
}

function createTheme(scheme: ColorScheme, paletteId: PaletteId): Theme {
  return { colors: getColors(scheme, paletteId), scheme, isDark: scheme === "dark" };
}

const ThemeContext = createContext<Theme>(createTheme("light", 1));

export function ThemeProvider({ children }: PropsWithChildren) {
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const preference = useSettingsStore((settings) => settings.theme);
  const paletteId = useSettingsStore((settings) => settings.palette);
  const scheme = preference === "system" ? systemScheme : preference;
  const theme = useMemo(() => createTheme(scheme, paletteId), [scheme, paletteId]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
