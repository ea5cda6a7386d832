import type { StatusAppearance } from "./StatusPanel";

/** How each status of an item, or of the viewer in it, looks in a badge, a notice or a panel. */
export const statusStyles = {
  organizing: { icon: "megaphone", tone: "accent" },
  joined: { icon: "checkmark-circle", tone: "accent" },
  following: { icon: "star", tone: "tournament" },
  waiting: { icon: "hourglass-outline", tone: "tournament" },
  cancelled: { icon: "close-circle", tone: "danger" },
  past: { icon: "time-outline", tone: "neutral" }
} as const satisfies Record<string, Omit<StatusAppearance, "label">>;
