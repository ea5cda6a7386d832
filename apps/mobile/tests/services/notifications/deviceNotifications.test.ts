import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { deviceNotifications } from "@/services/notifications/deviceNotifications";

jest.mock("expo-intent-launcher", () => ({ ActivityAction: {}, startActivityAsync: jest.fn() }));

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ type: "android", data: "device-token" })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn()
}));

const createResponse = (data) => ({ notification: { request: { content: { data } } } });

it.each([
  [{ granted: true, canAskAgain: true }, "granted"],
  [{ granted: false, canAskAgain: true, status: "denied" }, "undetermined"],
  [{ granted: false, canAskAgain: false }, "denied"]
])("reads the status %j as %s", async (status, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(status);

  expect(await deviceNotifications.getPermission()).toBe(expectedPermission);
});

it("creates a channel with the permission request on Android only", async () => {
  await deviceNotifications.requestPermission();

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.select({ android: 1, ios: 0 })
  );
});

it("schedules a reminder with a date trigger, which needs no network", async () => {
  const reminder = {
    notificationId: "id",
    fireAt: 1_811_862_000_000,
    title: "Title",
    body: "Body",
    path: "/game/1"
  };

  await deviceNotifications.scheduleReminder(reminder);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "id",
    content: { title: "Title", body: "Body", sound: true, data: { path: "/game/1" } },
    trigger: { type: "date", date: 1_811_862_000_000, channelId: "reminders" }
  });
});

it("registers the platform's own push token", async () => {
  expect(await deviceNotifications.getPushRegistration()).toEqual({
    token: "device-token",
    platform: "android"
  });
});

it("reports the tap that launched the app", () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce(createResponse({ path: "/game/1" }));

  deviceNotifications.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith("/game/1");
});

it("reports a tapped push without a path", () => {
  const listener = jest.fn();
  deviceNotifications.subscribeToTaps(listener);

  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](createResponse(null));

  expect(listener).toHaveBeenCalledWith(null);
});
