import { addHours } from "date-fns/addHours";

import type { CalendarEvent } from "@/services/calendar/types";
import type { Services } from "@/services/types";

import { getItemPath, type DetailItem } from "./detailItem";

/** Items have no end time. These match the durations in the server's iCalendar files. */
const DURATION_HOURS = { game: 2, tournament: 4 };

export function buildCalendarEvent(
  item: DetailItem,
  { apiUrl, webUrl }: Pick<Services, "apiUrl" | "webUrl">
): CalendarEvent {
  const startDate = new Date(item.startAt);
  return {
    title: item.kind === "game" ? `Pétanque · ${item.name}` : item.name,
    startDate,
    endDate: addHours(startDate, DURATION_HOURS[item.kind]),
    timeZone: item.timeZone,
    location: item.location,
    notes: [item.notes, webUrl + getItemPath(item)].filter(Boolean).join("\n\n"),
    fileUrl: `${apiUrl}/${item.kind}s/${encodeURIComponent(item.id)}/calendar.ics`
  };
}
