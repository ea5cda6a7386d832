import Constants from "expo-constants";
import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import * as Notifications from "expo-notifications";
import { t } from "i18next";
import { Linking, Platform } from "react-native";

import type { NotificationPermission, NotificationService, PushRegistration, Reminder } from "./types";

const REMINDER_CHANNEL_ID = "reminders";
const ANDROID_12_API_LEVEL = 31;

// Without a handler, a notification that arrives while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false
    })
});

/** Android 13 shows no permission prompt and gives no push token until a channel exists. */
async function createReminderChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
    name: t("agenda:reminders.channelName"),
    importance: Notifications.AndroidImportance.HIGH
  });
}

/** Android 13 reports a permission that was never requested as denied, so `canAskAgain` decides. */
function convertPermission({
  granted,
  canAskAgain
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

async function requestPermission(): Promise<NotificationPermission> {
  await createReminderChannel();
  return convertPermission(await Notifications.requestPermissionsAsync());
}

async function openExactAlarmSettings(): Promise<void> {
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${Constants.expoConfig?.android?.package}`
  });
}

async function scheduleReminder({ notificationId, fireAt, title, body, path }: Reminder): Promise<void> {
  await createReminderChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: notificationId,
    content: { title, body, sound: true, data: { path } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: fireAt,
      channelId: REMINDER_CHANNEL_ID
    }
  });
}

async function getPushRegistration(): Promise<PushRegistration | null> {
  await createReminderChannel();
  const { type, data } = await Notifications.getDevicePushTokenAsync();
  return type === "ios" || type === "android" ? { token: String(data), platform: type } : null;
}

function subscribeToTaps(listener: (path: string | null) => void): () => void {
  function reportTap(response: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    const path = response.notification.request.content.data?.path;
    listener(typeof path === "string" ? path : null);
  }
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) reportTap(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
  return () => subscription.remove();
}

export const deviceNotifications: NotificationService = {
  getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
  requestPermission,
  openPermissionSettings: () => Linking.openSettings(),
  openExactAlarmSettings:
    Platform.OS === "android" && Platform.Version >= ANDROID_12_API_LEVEL ? openExactAlarmSettings : null,
  listScheduledIds: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map((request) => request.identifier),
  scheduleReminder,
  cancelReminder: (notificationId) => Notifications.cancelScheduledNotificationAsync(notificationId),
  getPushRegistration,
  subscribeToTaps
};
