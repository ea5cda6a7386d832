import { useEffect, useId } from "react";

import { addLiveSubscription } from "@/stores/liveSubscriptionsStore";
import type { LiveSubscription } from "@/utilities/live/mergeSubscriptions";

/** While mounted, refetches the affected queries when an item of `subscription` changes on the server. */
export function useLiveUpdates(subscription: Partial<LiveSubscription>): void {
  const ownerId = useId();
  // Compared by value, so that callers need not memoize their arrays.
  const subscriptionJson = JSON.stringify(subscription);
  useEffect(
    () => addLiveSubscription(ownerId, JSON.parse(subscriptionJson) as Partial<LiveSubscription>),
    [ownerId, subscriptionJson]
  );
}
