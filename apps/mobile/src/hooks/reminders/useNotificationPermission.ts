import { useQuery } from "@tanstack/react-query";

import { useServices } from "@/providers/ServicesProvider";
import type { NotificationPermission } from "@/services/notifications/types";

export const NOTIFICATION_PERMISSION_KEY = ["notificationPermission"];

/** Read again at each return to the foreground, since the user can change it in the system settings. */
export function useNotificationPermission(): NotificationPermission | undefined {
  const { notifications } = useServices();
  return useQuery({
    queryKey: NOTIFICATION_PERMISSION_KEY,
    queryFn: notifications.getPermission,
    networkMode: "always",
    staleTime: 0
  }).data;
}
