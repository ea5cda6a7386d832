import { t } from "i18next";

import { formatDayAndTime } from "@/utilities/format/dates";
import { joinFacts } from "@/utilities/format/joinFacts";

import { countItems, type MapContent, type MapItem } from "./mapItems";

/** "18 games · 1 tournament" */
export function formatCounts(content: MapContent): string {
  const gameCount = countItems(content, "game");
  const tournamentCount = countItems(content, "tournament");
  return joinFacts(
    gameCount > 0 && t("map:count.games", { count: gameCount }),
    tournamentCount > 0 && t("map:count.tournaments", { count: tournamentCount })
  );
}

/** What a screen reader says for the item's pin. */
export function formatPinLabel({ kind, pin }: MapItem): string {
  const when = formatDayAndTime(pin);
  if (kind === "tournament") return t("map:marker.tournament", { name: pin.name, when });
  if (pin.freeSeats === 0) return t("map:marker.fullGame", { name: pin.pitchName, when });
  return t("map:marker.game", { name: pin.pitchName, when, count: pin.freeSeats });
}

/** "Camille and Karim are playing" */
export function formatPlayerNames(displayNames: string[], takenSeats: number): string | null {
  const [first, second] = displayNames;
  if (first === undefined) return null;
  if (takenSeats === 1) return t("map:summary.onePlayer", { first });
  if (takenSeats === 2 && second !== undefined) return t("map:summary.twoPlayers", { first, second });
  return t("map:summary.manyPlayers", { first, count: takenSeats - 1 });
}
