import type { Schemas } from "@/api/client";
import { getItemPath } from "@/utilities/details/detailItem";

export type AgendaItem = Schemas["AgendaGame"] | Schemas["AgendaTournament"];

export function getDetail(item: AgendaItem): Schemas["GameDetail"] | Schemas["TournamentDetail"] {
  return item.kind === "game" ? item.game : item.tournament;
}

/** The item's route, which also identifies it across both kinds. */
export function getAgendaItemPath(item: AgendaItem): string {
  return getItemPath({ kind: item.kind, id: getDetail(item).id });
}

export function getStartTime(item: AgendaItem): number {
  return Date.parse(getDetail(item).startAt);
}

/** Null when the viewer has no part in the item. */
export function createAgendaItem(detail: ReturnType<typeof getDetail>): AgendaItem | null {
  if (!detail.role) return null;
  const fields = { role: detail.role, unseenChanges: [] };
  return "players" in detail
    ? { ...fields, kind: "game", game: detail }
    : { ...fields, kind: "tournament", tournament: detail };
}
