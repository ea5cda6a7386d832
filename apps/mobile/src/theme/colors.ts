import { palettes, type AccentColors, type ColorScheme, type PaletteId } from "./palettes";

const lightColors = {
  background: "#f8fafc",
  surface: "#ffffff",
  surfaceSecondary: "#f1f5f9",
  text: "#0f172a",
  textMuted: "#475569",
  border: "rgba(15, 23, 42, 0.12)",
  skeleton: "#e2e8f0",
  danger: "#b91c1c",
  onDanger: "#ffffff",
  dangerSoft: "#fee2e2",
  tournamentText: "#92400e",
  tournamentSoft: "#fef3c7"
};

const darkColors: typeof lightColors = {
  background: "#0f172a",
  surface: "#1e293b",
  surfaceSecondary: "#020617",
  text: "#e5e7eb",
  textMuted: "#9ca3af",
  border: "rgba(148, 163, 184, 0.24)",
  skeleton: "#334155",
  danger: "#f97373",
  onDanger: "#020617",
  dangerSoft: "#3f1d24",
  tournamentText: "#fbbf24",
  tournamentSoft: "#43351a"
};

/** Colors that are the same in both schemes. */
const fixedColors = {
  white: "#ffffff",
  black: "#020617",
  scrim: "rgba(0, 0, 0, 0.45)",
  tournament: "#fbbf24",
  onTournament: "#0f172a",
  fullGame: "#64748b",
  onAvatar: "#0f172a",
  steelHighlight: "#f8fafc",
  steel: "#94a3b8",
  steelShadow: "#475569"
};

export const avatarColors = ["#fde68a", "#bae6fd", "#ddd6fe", "#fecdd3", "#bbf7d0", "#fed7aa"] as const;

export type Colors = typeof lightColors & typeof fixedColors & AccentColors;
export type ColorName = keyof Colors;

export function getColors(scheme: ColorScheme, paletteId: PaletteId): Colors {
  return {
    ...(scheme === "dark" ? darkColors : lightColors),
    ...fixedColors,
    ...palettes[paletteId][scheme]
  };
}
