/** `unsupported` is the web, which cannot schedule a notification. */
export type NotificationPermission = "granted" | "denied" | "undetermined" | "unsupported";

export interface Reminder {
  notificationId: string;
  /** Milliseconds since the epoch. */
  fireAt: number;
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
}

export interface PushRegistration {
  token: string;
  platform: "ios" | "android";
}

export interface NotificationService {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  openPermissionSettings: () => Promise<void>;
  /** Null where reminders are always exact. Android 12 and later needs a system setting for that. */
  openExactAlarmSettings: (() => Promise<void>) | null;
  listScheduledIds: () => Promise<string[]>;
  /** Replaces a scheduled reminder that has the same `notificationId`. */
  scheduleReminder: (reminder: Reminder) => Promise<void>;
  cancelReminder: (notificationId: string) => Promise<void>;
  getPushRegistration: () => Promise<PushRegistration | null>;
  /** Also reports the tap that launched the app. `path` is null for a push, which names no route. */
  subscribeToTaps: (listener: (path: string | null) => void) => () => void;
}
