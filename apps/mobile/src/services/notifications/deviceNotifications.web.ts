import type { NotificationService } from "./types";

/** A web page cannot schedule a notification for after it closes, so the agenda points to the phone app. */
export const deviceNotifications: NotificationService = {
  getPermission: () => Promise.resolve("unsupported"),
  requestPermission: () => Promise.resolve("unsupported"),
  openPermissionSettings: () => Promise.resolve(),
  openExactAlarmSettings: null,
  listScheduledIds: () => Promise.resolve([]),
  scheduleReminder: () => Promise.resolve(),
  cancelReminder: () => Promise.resolve(),
  getPushRegistration: () => Promise.resolve(null),
  subscribeToTaps: () => () => {}
};
