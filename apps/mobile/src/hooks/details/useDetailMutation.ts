import { useMutation, useQueryClient, type QueryKey, type UseMutationResult } from "@tanstack/react-query";

import { invalidateListings } from "@/api/queryKeys";

interface DetailMutationOptions<Detail, Variables> {
  queryKey: QueryKey;
  sendRequest: (variables: Variables) => Promise<Detail>;
  onSuccess?: () => void;
  /** Set it in a sheet that stays open after a failure, because a sheet covers the toasts. */
  hasOwnErrorDisplay?: boolean;
}

/** A write that answers with the fresh detail of the game or tournament cached under `queryKey`. */
export function useDetailMutation<Detail, Variables = void>(
  options: DetailMutationOptions<Detail, Variables>
): UseMutationResult<Detail, Error, Variables> {
  const { queryKey, sendRequest, onSuccess, hasOwnErrorDisplay } = options;
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendRequest,
    meta: { hasOwnErrorDisplay },
    onSuccess(detail) {
      queryClient.setQueryData(queryKey, detail);
      onSuccess?.();
    },
    // Restarts any read that began before the write. A refusal means that the cached detail was stale.
    onSettled() {
      void queryClient.invalidateQueries({ queryKey });
      invalidateListings(queryClient);
    }
  });
}
