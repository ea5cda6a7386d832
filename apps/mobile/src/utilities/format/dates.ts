import { tzOffset } from "@date-fns/tz";
import { millisecondsInDay } from "date-fns/constants";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { t } from "i18next";

import { getFormatLocale } from "@/i18n/locale";

/** An instant and the zone of its pitch. Every pin and detail has this shape. */
export interface ZonedStart {
  startAt: string;
  timeZone: string;
}

const dateStyles = {
  time: { timeStyle: "short" },
  longDay: { weekday: "long", day: "numeric", month: "long" },
  longDayWithYear: { weekday: "long", day: "numeric", month: "long", year: "numeric" },
  shortDay: { weekday: "short", day: "numeric", month: "short" }
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Building a formatter is slow, and a list formats hundreds of dates. */
const formatters = new Map<string, Intl.DateTimeFormat>();

/**
 * The instant whose UTC fields are the wall clock of `timeZone`. This costs one offset lookup, where a
 * `TZDate` costs several, and a phone's Intl polyfill makes each of them slow.
 */
function shiftToZone(instant: Date | string, timeZone: string): Date {
  const date = new Date(instant);
  return new Date(date.getTime() + tzOffset(timeZone, date) * 60_000);
}

/** Formats as UTC, so that one formatter serves every zone. */
function formatInZone({ startAt, timeZone }: ZonedStart, style: keyof typeof dateStyles): string {
  const key = `${getFormatLocale()} ${style}`;
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat(getFormatLocale(), { ...dateStyles[style], timeZone: "UTC" });
  formatters.set(key, formatter);
  return formatter.format(shiftToZone(startAt, timeZone));
}

function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function countDaysUntil({ startAt, timeZone }: ZonedStart, now: Date): number {
  const getDayNumber = (instant: Date | string) =>
    Math.floor(shiftToZone(instant, timeZone).getTime() / millisecondsInDay);
  return getDayNumber(startAt) - getDayNumber(now);
}

function getRelativeDayName(start: ZonedStart, now: Date): string | null {
  const dayCount = countDaysUntil(start, now);
  if (dayCount === 0) return t("date.today");
  if (dayCount === 1) return t("date.tomorrow");
  return dayCount === -1 ? t("date.yesterday") : null;
}

/** "18:00" */
export function formatTime(start: ZonedStart): string {
  return formatInZone(start, "time");
}

/** "Saturday 23 January", with the year when it is not the current one. For text that is read later. */
export function formatAbsoluteDay(start: ZonedStart, now = new Date()): string {
  const isThisYear = shiftToZone(start.startAt, start.timeZone).getUTCFullYear() === now.getFullYear();
  return capitalizeFirstLetter(formatInZone(start, isThisYear ? "longDay" : "longDayWithYear"));
}

/** "Today", "Tomorrow" or "Saturday 23 January" */
export function formatDay(start: ZonedStart, now = new Date()): string {
  return getRelativeDayName(start, now) ?? formatAbsoluteDay(start, now);
}

/** "Today", "Tomorrow" or "Sat 23 Jan" */
export function formatShortDay(start: ZonedStart, now = new Date()): string {
  return getRelativeDayName(start, now) ?? capitalizeFirstLetter(formatInZone(start, "shortDay"));
}

/** "Today, 18:00" */
export function formatDayAndTime(start: ZonedStart, now = new Date()): string {
  return `${formatDay(start, now)}, ${formatTime(start)}`;
}

/** "In 3 hours", or null once started. */
export function formatCountdown(start: ZonedStart, now = new Date()): string | null {
  const minuteCount = differenceInMinutes(start.startAt, now, { roundingMethod: "ceil" });
  if (minuteCount <= 0) return null;
  if (minuteCount < 60) return t("date.inMinutes", { count: minuteCount });
  if (minuteCount < 48 * 60) return t("date.inHours", { count: Math.round(minuteCount / 60) });
  return t("date.inDays", { count: countDaysUntil(start, now) });
}

/** "Local time at the pitch (UTC+7)", or null when the device shows the same time. */
export function formatTimeZoneHint({ startAt, timeZone }: ZonedStart): string | null {
  const instant = new Date(startAt);
  const offsetMinutes = tzOffset(timeZone, instant);
  if (offsetMinutes === -instant.getTimezoneOffset()) return null;
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  const offset = `${offsetMinutes < 0 ? "−" : "+"}${hours}${minutes ? `:${minutes}` : ""}`;
  return t("date.pitchTimeZone", { offset });
}
