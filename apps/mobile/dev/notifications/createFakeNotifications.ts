import type { NotificationPermission, NotificationService, Reminder } from "@/services/notifications/types";

export interface FakeNotifications extends NotificationService {
  scheduledReminders: Map<string, Reminder>;
  permissionRequestCount: number;
  tapNotification: (path: string | null) => void;
}

interface FakeNotificationOptions {
  permission?: NotificationPermission;
  /** What the user answers to the system prompt. */
  promptAnswer?: NotificationPermission;
}

export function createFakeNotifications(options: FakeNotificationOptions = {}): FakeNotifications {
  let permission = options.permission ?? "granted";
  const tapListeners = new Set<(path: string | null) => void>();
  const notifications: FakeNotifications = {
    scheduledReminders: new Map(),
    permissionRequestCount: 0,
    tapNotification: (path) => tapListeners.forEach((listener) => listener(path)),
    getPermission: async () => permission,
    requestPermission: async () => {
      notifications.permissionRequestCount += 1;
      permission = options.promptAnswer ?? "granted";
      return permission;
    },
    openPermissionSettings: async () => {},
    openExactAlarmSettings: null,
    listScheduledIds: async () => [...notifications.scheduledReminders.keys()],
    scheduleReminder: async (reminder) =>
      void notifications.scheduledReminders.set(reminder.notificationId, reminder),
    cancelReminder: async (notificationId) => void notifications.scheduledReminders.delete(notificationId),
    getPushRegistration: async () => ({ token: "fake-push-token", platform: "ios" }),
    subscribeToTaps: (listener) => {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    }
  };
  return notifications;
}
