import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useCallback } from "react";

import { createUpcomingAgendaQuery } from "@/api/agenda";
import { useApi } from "@/providers/ServicesProvider";
import type { AgendaItem } from "@/utilities/agenda/agendaItem";
import type { Filters } from "@/utilities/filters/filters";
import { listRoleItems } from "@/utilities/filters/roleItems";
import type { MapContent } from "@/utilities/map/mapItems";

/** The agenda's items for a role filter. "all" loads nothing. */
export function useRoleQuery(role: Filters["role"]): UseQueryResult<MapContent> {
  const selectContent = useCallback(
    (items: AgendaItem[]) => ({ items: listRoleItems(items, role), clusters: [] }),
    [role]
  );
  return useQuery({ ...createUpcomingAgendaQuery(useApi()), enabled: role !== "all", select: selectContent });
}
