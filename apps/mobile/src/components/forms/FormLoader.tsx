import type { UseQueryResult } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";

import { ErrorState, OfflineState, Screen, Skeleton, SkeletonGroup } from "@/components/ui";
import { useIsOnline } from "@/hooks/useIsOnline";
import { radius } from "@/theme";
import { goBack } from "@/utilities/navigation/goBack";

const SKELETON_HEIGHTS = [168, 52, 76, 72, 96];

interface FormLoaderProps<Item> {
  title: string;
  query: UseQueryResult<Item>;
  children: (item: Item) => ReactNode;
}

/** Loads the item that prefills a form, then keeps that version: a refetch must not replace typed text. */
export function FormLoader<Item>({ title, query, children }: FormLoaderProps<Item>) {
  const isOnline = useIsOnline();
  const [item, setItem] = useState<Item>();
  if (item) return children(item);
  if (query.data && !query.isFetching) setItem(query.data);

  function renderState() {
    if (query.isError) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
    if (!isOnline) return <OfflineState />;
    return (
      <SkeletonGroup>
        {SKELETON_HEIGHTS.map((height) => (
          <Skeleton key={height} height={height} borderRadius={radius.lg} />
        ))}
      </SkeletonGroup>
    );
  }

  return (
    <Screen title={title} onClose={goBack}>
      {renderState()}
    </Screen>
  );
}
