import type { Schemas } from "@/api/client";
import type { MapItem } from "@/utilities/map/mapItems";

import type { Filters } from "./filters";

/** The agenda's items in which the user has `role`, without the cancelled ones, which are never on the map. */
export function listRoleItems(agendaItems: Schemas["Agenda"]["items"], role: Filters["role"]): MapItem[] {
  return agendaItems
    .filter(
      (item) =>
        item.role === role && (item.kind === "game" ? item.game : item.tournament).status !== "cancelled"
    )
    .map((item) =>
      item.kind === "game" ? { kind: item.kind, pin: item.game } : { kind: item.kind, pin: item.tournament }
    );
}
