import { useMutation, useQueryClient } from "@tanstack/react-query";

import { markChangesSeen } from "@/api/agenda";
import { accountKeys } from "@/api/queryKeys";
import { useApi } from "@/providers/ServicesProvider";
import type { AgendaItem } from "@/utilities/agenda/agendaItem";

/** A failure needs no toast: the marks simply stay. */
export function useMarkChangesSeen(): (items: AgendaItem[]) => void {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (items: AgendaItem[]) => markChangesSeen(api, items),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: accountKeys.agenda }),
    meta: { hasOwnErrorDisplay: true }
  }).mutate;
}
