import { useQueryClient } from "@tanstack/react-query";

import { useServices } from "@/providers/ServicesProvider";
import { useRemindersStore } from "@/stores/remindersStore";

import { NOTIFICATION_PERMISSION_KEY } from "./useNotificationPermission";

export function useShowPermissionPrompt(): () => Promise<void> {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  return async () => {
    useRemindersStore.setState({ hasRequestedPermission: true });
    queryClient.setQueryData(NOTIFICATION_PERMISSION_KEY, await notifications.requestPermission());
  };
}

/** Call after a join, a post or a follow. Only the first call shows the system prompt. */
export function useRequestReminderPermission(): () => void {
  const showPermissionPrompt = useShowPermissionPrompt();
  return () => {
    if (!useRemindersStore.getState().hasRequestedPermission) void showPermissionPrompt();
  };
}
