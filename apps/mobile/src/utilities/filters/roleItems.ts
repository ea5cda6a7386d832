import { getDetail, type AgendaItem } from "@/utilities/agenda/agendaItem";
import type { MapItem } from "@/utilities/map/mapItems";

import type { Filters } from "./filters";

/** The agenda's items in which the user has `role`, without the cancelled ones, which are never on the map. */
export function listRoleItems(agendaItems: AgendaItem[], role: Filters["role"]): MapItem[] {
  return agendaItems
    .filter((item) => item.role === role && getDetail(item).status !== "cancelled")
    .map((item) =>
      item.kind === "game" ? { kind: item.kind, pin: item.game } : { kind: item.kind, pin: item.tournament }
    );
}
