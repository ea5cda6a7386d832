import { useQueryClient } from "@tanstack/react-query";

import { useServices } from "@/providers/ServicesProvider";
import { useRemindersStore } from "@/stores/remindersStore";

import { NOTIFICATION_PERMISSION_KEY } from "./useNotificationPermission";

/** Call after a join, a post or a follow. Only the first call shows the system prompt. */
export function useRequestReminderPermission(): () => void {
  const { notifications } = useServices();
  const queryClient = useQueryClient();

  async function requestPermissionOnce(): Promise<void> {
    if (useRemindersStore.getState().hasRequestedPermission) return;
    useRemindersStore.setState({ hasRequestedPermission: true });
    queryClient.setQueryData(NOTIFICATION_PERMISSION_KEY, await notifications.requestPermission());
  }

  return () => void requestPermissionOnce();
}
