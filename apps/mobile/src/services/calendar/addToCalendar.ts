import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from "expo-calendar/legacy";
import { Platform } from "react-native";

import type { AddToCalendarResult, CalendarEvent } from "./types";

const FIRST_PERMISSION_FREE_IOS_VERSION = 17;

function isPermissionRequired(): boolean {
  return Platform.OS === "ios" && parseInt(Platform.Version, 10) < FIRST_PERMISSION_FREE_IOS_VERSION;
}

/** Opens the system's event dialog, prefilled with `event`. */
export async function addToCalendar(event: CalendarEvent): Promise<AddToCalendarResult> {
  if (isPermissionRequired()) {
    const permission = await requestCalendarPermissionsAsync();
    if (!permission.granted) return "permissionDenied";
  }
  const { title, startDate, endDate, timeZone, location, notes } = event;
  await createEventInCalendarAsync({ title, startDate, endDate, timeZone, location, notes });
  return "opened";
}
