import type { NotificationService, Reminder } from "./types";

/**
 * Makes the device hold exactly `expectedReminders`. Each is scheduled again even if it is listed, because
 * Android clears the alarms of a stopped app, and makes an alarm exact only if it is set after the permission.
 */
export async function reconcileReminders(
  notifications: NotificationService,
  expectedReminders: Reminder[]
): Promise<void> {
  const expectedIds = new Set(expectedReminders.map((reminder) => reminder.notificationId));
  const staleIds = (await notifications.listScheduledIds()).filter((id) => !expectedIds.has(id));
  await Promise.all(staleIds.map(notifications.cancelReminder));
  await Promise.all(expectedReminders.map(notifications.scheduleReminder));
}
