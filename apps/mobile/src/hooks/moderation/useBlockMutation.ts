import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";

import type { BlockList } from "@/api/moderation";
import { accountKeys, gameKeys, invalidateListings } from "@/api/queryKeys";

/** A block or an unblock. Blocking also takes each user out of the other's games. */
export function useBlockMutation(
  sendRequest: () => Promise<BlockList>,
  onSuccess: () => void
): UseMutationResult<BlockList, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendRequest,
    onSuccess(blockList) {
      queryClient.setQueryData(accountKeys.blocks, blockList);
      void queryClient.invalidateQueries({ queryKey: gameKeys.all });
      invalidateListings(queryClient);
      onSuccess();
    }
  });
}
