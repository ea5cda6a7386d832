import { addMinutes } from "date-fns/addMinutes";
import { addYears } from "date-fns/addYears";
import { differenceInWeeks } from "date-fns/differenceInWeeks";

import { addCalendarDays, convertToInstant, convertToWallClock, type WallClock } from "./wallClock";

const MIN_LEAD_MINUTES = 15;

export type StartTimeError = "start_too_soon" | "start_too_far";

export function getLatestStart(now: Date): Date {
  return addYears(now, 1);
}

export function findStartTimeError(startAt: Date, now: Date): StartTimeError | null {
  if (startAt < addMinutes(now, MIN_LEAD_MINUTES)) return "start_too_soon";
  return startAt > getLatestStart(now) ? "start_too_far" : null;
}

/** The start that an empty form proposes: tomorrow at `time`. */
export function suggestFirstStart(time: string, timeZone: string, now: Date): WallClock {
  return addCalendarDays({ date: convertToWallClock(now, timeZone).date, time }, 1);
}

/** The start that "Post again" proposes: the first valid later week, on the same weekday and time. */
export function suggestNextStart(previousStartAt: string, timeZone: string, now: Date): WallClock {
  const previousStart = convertToWallClock(previousStartAt, timeZone);
  const weekCount = Math.max(1, differenceInWeeks(now, previousStartAt));
  let start = addCalendarDays(previousStart, weekCount * 7);
  while (findStartTimeError(convertToInstant(start, timeZone), now) === "start_too_soon") {
    start = addCalendarDays(start, 7);
  }
  return start;
}
