import { create } from "zustand";

import type { LiveSubscription } from "@/utilities/live/mergeSubscriptions";

type SubscriptionsByOwner = Record<string, Partial<LiveSubscription>>;

/** What each mounted screen needs live updates for. One socket serves them all. */
export const useLiveSubscriptionsStore = create<SubscriptionsByOwner>(() => ({}));

/** Returns the function that removes the subscription. */
export function addLiveSubscription(ownerId: string, subscription: Partial<LiveSubscription>): () => void {
  useLiveSubscriptionsStore.setState({ [ownerId]: subscription });
  return () => {
    const otherEntries = Object.entries(useLiveSubscriptionsStore.getState()).filter(
      ([id]) => id !== ownerId
    );
    useLiveSubscriptionsStore.setState(Object.fromEntries(otherEntries), true);
  };
}
