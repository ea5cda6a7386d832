import { router } from "expo-router";

import { useRequestReminderPermission } from "@/hooks/reminders/useRequestReminderPermission";
import { useFeedback } from "@/hooks/sound/useFeedback";
import { focusMapOn } from "@/stores/mapStore";
import type { Coordinates } from "@/utilities/geo/coordinates";

/** Replaces the form with the new item's detail, and moves the map under it to the pitch. */
export function useOpenPostedItem(kind: "game" | "tournament") {
  const playFeedback = useFeedback();
  const requestReminderPermission = useRequestReminderPermission();
  return ({ id, lat, lng }: Coordinates & { id: string }): void => {
    playFeedback("post");
    focusMapOn({ lat, lng });
    router.replace(`/${kind}/${id}`);
    void requestReminderPermission();
  };
}
