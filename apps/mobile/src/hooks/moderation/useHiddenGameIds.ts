import { useMemo } from "react";

import { useBlockList } from "./useBlockList";

/** The upcoming games of blocked organizers, for filtering results that were requested without a token. */
export function useHiddenGameIds(): ReadonlySet<string> {
  const hiddenGameIds = useBlockList().data?.hiddenGameIds;
  return useMemo(() => new Set(hiddenGameIds), [hiddenGameIds]);
}
