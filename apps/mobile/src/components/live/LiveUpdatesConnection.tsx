import { focusManager, useQueryClient } from "@tanstack/react-query";
import { useEffect, useRef, useSyncExternalStore } from "react";

import type { Schemas } from "@/api/client";
import { createLiveInvalidator } from "@/api/liveInvalidation";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useServices } from "@/providers/ServicesProvider";
import { openReconnectingSocket } from "@/services/live/reconnectingSocket";
import { useLiveSubscriptionsStore } from "@/stores/liveSubscriptionsStore";
import { mergeSubscriptions, type LiveSubscription } from "@/utilities/live/mergeSubscriptions";

type LiveEvent = Schemas["LiveSubscribedEvent"] | Schemas["LiveChangeEvent"];

const subscribeToFocus = (listener: () => void) => focusManager.subscribe(listener);

function getSubscription(): LiveSubscription {
  return mergeSubscriptions(Object.values(useLiveSubscriptionsStore.getState()));
}

/** Holds the app's one socket while it is online and in the foreground. */
export function LiveUpdatesConnection() {
  const { apiUrl, createSocket, connectivity } = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isForeground = useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());
  const hasMissedEvents = useRef(false);

  useEffect(() => {
    if (!isOnline || !isForeground) {
      hasMissedEvents.current = true;
      return;
    }
    const invalidator = createLiveInvalidator(queryClient);
    const socket = openReconnectingSocket({
      createSocket: () => createSocket(`${apiUrl.replace(/^http/, "ws")}/events`),
      onOpen: sendSubscription,
      onMessage: (data) => handleEvent(JSON.parse(data) as LiveEvent),
      onDisconnect() {
        hasMissedEvents.current = true;
        connectivity.recheck();
      }
    });
    const unsubscribe = useLiveSubscriptionsStore.subscribe(sendSubscription);

    function sendSubscription(): void {
      socket.send(JSON.stringify(getSubscription()));
    }

    function handleEvent(event: LiveEvent): void {
      if (event.type !== "subscribed") return invalidator.invalidateChangedItem(event, getSubscription());
      if (hasMissedEvents.current) invalidator.invalidateAll();
      hasMissedEvents.current = false;
    }

    return () => {
      unsubscribe();
      socket.close();
      invalidator.cancel();
    };
  }, [apiUrl, connectivity, createSocket, isForeground, isOnline, queryClient]);

  return null;
}
