import type { ColorName } from "./colors";

/** Background and foreground pairs of badges, tiles and notices. */
export const tones = {
  accent: { background: "accentSoft", foreground: "accentText" },
  tournament: { background: "tournamentSoft", foreground: "tournamentText" },
  danger: { background: "dangerSoft", foreground: "danger" },
  neutral: { background: "surfaceSecondary", foreground: "textMuted" },
  strong: { background: "text", foreground: "background" }
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof tones;
