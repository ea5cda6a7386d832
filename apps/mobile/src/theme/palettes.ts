export type ColorScheme = "light" | "dark";

export const PALETTE_IDS = [1, 2, 3, 4, 5] as const;
export type PaletteId = (typeof PALETTE_IDS)[number];

export interface AccentColors {
  /** Fills only. Text and icons use `accentText`, which has the required contrast. */
  accent: string;
  onAccent: string;
  accentText: string;
  accentSoft: string;
}

/** Lime, azure, lavender, terracotta and rose. */
export const palettes: Record<PaletteId, Record<ColorScheme, AccentColors>> = {
  1: {
    light: { accent: "#84cc16", onAccent: "#0f172a", accentText: "#3f6212", accentSoft: "#ecfccb" },
    dark: { accent: "#adff2f", onAccent: "#020617", accentText: "#bef264", accentSoft: "#2a3d1c" }
  },
  2: {
    light: { accent: "#0369a1", onAccent: "#ffffff", accentText: "#075985", accentSoft: "#e0f2fe" },
    dark: { accent: "#38bdf8", onAccent: "#020617", accentText: "#7dd3fc", accentSoft: "#123552" }
  },
  3: {
    light: { accent: "#7c3aed", onAccent: "#ffffff", accentText: "#6d28d9", accentSoft: "#ede9fe" },
    dark: { accent: "#c4b5fd", onAccent: "#020617", accentText: "#c4b5fd", accentSoft: "#312a5c" }
  },
  4: {
    light: { accent: "#c2410c", onAccent: "#ffffff", accentText: "#9a3412", accentSoft: "#ffedd5" },
    dark: { accent: "#fb923c", onAccent: "#020617", accentText: "#fdba74", accentSoft: "#472a1c" }
  },
  5: {
    light: { accent: "#be185d", onAccent: "#ffffff", accentText: "#9d174d", accentSoft: "#fce7f3" },
    dark: { accent: "#f9a8d4", onAccent: "#020617", accentText: "#f9a8d4", accentSoft: "#4a2240" }
  }
};
