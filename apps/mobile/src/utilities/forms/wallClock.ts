import { TZDate } from "@date-fns/tz";
import { addDays } from "date-fns/addDays";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

/** A date (`yyyy-MM-dd`) and a time (`HH:mm`) as read at the pitch, without a time zone. */
export interface WallClock {
  date: string;
  time: string;
}

/** Reads the fields of `date` in its own zone: the device's, or that of a `TZDate`. */
export function readWallClock(date: Date): WallClock {
  return { date: lightFormat(date, "yyyy-MM-dd"), time: lightFormat(date, "HH:mm") };
}

export function convertToWallClock(instant: Date | string, timeZone: string): WallClock {
  return readWallClock(new TZDate(new Date(instant), timeZone));
}

export function convertToInstant({ date, time }: WallClock, timeZone: string): Date {
  const [year = NaN, month = NaN, day = NaN] = date.split("-").map(Number);
  const [hours = NaN, minutes = NaN] = time.split(":").map(Number);
  return new Date(new TZDate(year, month - 1, day, hours, minutes, timeZone).getTime());
}

/** Adds calendar days, so the time of day is the same across a daylight saving change. */
export function addCalendarDays(wallClock: WallClock, dayCount: number): WallClock {
  return { ...wallClock, date: readWallClock(addDays(parseISO(wallClock.date), dayCount)).date };
}
