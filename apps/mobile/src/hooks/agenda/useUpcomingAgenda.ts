import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { createUpcomingAgendaQuery } from "@/api/agenda";
import { useApi } from "@/providers/ServicesProvider";
import { useSessionUser } from "@/stores/sessionStore";
import type { AgendaItem } from "@/utilities/agenda/agendaItem";

/** Has no data for a visitor. A cached item may have started since it was loaded. */
export function useUpcomingAgenda(): UseQueryResult<AgendaItem[]> {
  return useQuery({ ...createUpcomingAgendaQuery(useApi()), enabled: useSessionUser() !== null });
}
