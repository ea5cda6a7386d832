import {
  useMutation,
  useQueryClient,
  type MutationKey,
  type QueryKey,
  type UseMutationResult
} from "@tanstack/react-query";

import { updateCachedAgenda } from "@/api/agenda";
import type { GameDetail } from "@/api/games";
import { invalidateListings } from "@/api/queryKeys";
import type { TournamentDetail } from "@/api/tournaments";

type Detail = GameDetail | TournamentDetail;

interface DetailMutationOptions<Variables> {
  queryKey: QueryKey;
  mutationKey?: MutationKey;
  sendRequest: (variables: Variables) => Promise<Detail>;
  onSuccess?: () => void;
  /** Set it in a sheet that stays open after a failure, because a sheet covers the toasts. */
  hasOwnErrorDisplay?: boolean;
}

/** A write that answers with the fresh detail of the game or tournament cached under `queryKey`. */
export function useDetailMutation<Variables = void>(
  options: DetailMutationOptions<Variables>
): UseMutationResult<Detail, Error, Variables> {
  const { queryKey, mutationKey, sendRequest, onSuccess, hasOwnErrorDisplay } = options;
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey,
    mutationFn: sendRequest,
    meta: { hasOwnErrorDisplay },
    onSuccess(detail) {
      queryClient.setQueryData(queryKey, detail);
      updateCachedAgenda(queryClient, detail);
      onSuccess?.();
    },
    // Restarts any read that began before the write. A refusal means that the cached detail was stale.
    onSettled() {
      void queryClient.invalidateQueries({ queryKey });
      invalidateListings(queryClient);
    }
  });
}
