import { router } from "expo-router";

import { useRequestReminderPermission } from "@/hooks/reminders/useRequestReminderPermission";
import { playFeedback } from "@/services/audio/playFeedback";
import { focusMapOn } from "@/stores/mapStore";
import { getItemPath, type ItemKind } from "@/utilities/details/detailItem";
import type { Coordinates } from "@/utilities/geo/coordinates";

/** Replaces the form with the new item's detail, and moves the map under it to the pitch. */
export function useOpenPostedItem(kind: ItemKind) {
  const requestReminderPermission = useRequestReminderPermission();
  return ({ id, lat, lng }: Coordinates & { id: string }): void => {
    playFeedback("post");
    focusMapOn({ lat, lng });
    router.replace(getItemPath({ kind, id }));
    requestReminderPermission();
  };
}
