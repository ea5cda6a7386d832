import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect } from "react";
import { Appearance } from "react-native";

import { useSettingsStore } from "@/stores/settingsStore";

import { useTheme } from "./ThemeProvider";

/** Makes what the system draws (pickers, keyboard, the window behind the app) follow the chosen theme. */
export function useSystemAppearance(): void {
  const preference = useSettingsStore((settings) => settings.theme);
  const { colors } = useTheme();
  useEffect(
    () => Appearance.setColorScheme(preference === "system" ? "unspecified" : preference),
    [preference]
  );
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors]);
}
