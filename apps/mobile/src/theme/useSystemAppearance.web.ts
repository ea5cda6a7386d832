import { useEffect } from "react";

import { getLanguage } from "@/i18n/locale";

import { useTheme } from "./ThemeProvider";

/** Makes what the browser draws (scroll bars, date pickers, the page behind the app) follow the chosen theme. */
export function useSystemAppearance(): void {
  const { colors, scheme } = useTheme();
  useEffect(() => {
    const root = document.documentElement;
    root.lang = getLanguage();
    root.dataset.theme = scheme;
    root.style.colorScheme = scheme;
    root.style.backgroundColor = colors.background;
  }, [colors, scheme]);
}
