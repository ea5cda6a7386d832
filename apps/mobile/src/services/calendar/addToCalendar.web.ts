import type { AddToCalendarResult, CalendarEvent } from "./types";

/** Downloads the event's iCalendar file. The server sends it as an attachment, so the page stays open. */
export function addToCalendar(event: CalendarEvent): Promise<AddToCalendarResult> {
  const link = document.createElement("a");
  link.href = event.fileUrl;
  link.download = "";
  link.click();
  return Promise.resolve("opened");
}
