import type { PropsWithChildren } from "react";

import { CardListSkeleton, ErrorState, OfflineState } from "@/components/ui";
import { useIsOnline } from "@/hooks/useIsOnline";

interface AgendaPlaceholderProps extends PropsWithChildren {
  query: { data: unknown; error: Error | null; refetch: () => Promise<unknown> };
}

/** Why a list has no row. `children` is the empty state of a list that did load. */
export function AgendaPlaceholder({ query, children }: AgendaPlaceholderProps) {
  const isOnline = useIsOnline();
  if (query.data !== undefined) return children;
  if (!isOnline) return <OfflineState />;
  if (query.error) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  return <CardListSkeleton />;
}
