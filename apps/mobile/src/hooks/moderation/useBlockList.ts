import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { createBlockListQuery, type BlockList } from "@/api/moderation";
import { useApi } from "@/providers/ServicesProvider";
import { useSessionUser } from "@/stores/sessionStore";

/** Stays pending for a visitor. */
export function useBlockList(): UseQueryResult<BlockList> {
  const api = useApi();
  const isSignedIn = useSessionUser() !== null;
  return useQuery({ ...createBlockListQuery(api), enabled: isSignedIn });
}
