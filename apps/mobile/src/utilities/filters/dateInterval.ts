import { addDays } from "date-fns/addDays";
import { parseISO } from "date-fns/parseISO";
import { startOfDay } from "date-fns/startOfDay";
import { startOfISOWeek } from "date-fns/startOfISOWeek";

import type { Filters } from "./filters";

/** ISO timestamps. `to` is exclusive, and an absent end is unbounded. */
export interface DateInterval {
  from?: string;
  to?: string;
}

type CustomDates = NonNullable<Filters["customDates"]>;

const DAYS_FROM_MONDAY_TO_SATURDAY = 5;

/** Covers whole days in the device's zone, so the result keys a cache for the rest of the day. */
export function getDateInterval(
  { dateRange, customDates }: Pick<Filters, "dateRange" | "customDates">,
  now: Date
): DateInterval {
  if (dateRange === "today") return spanDays(startOfDay(now), startOfDay(now));
  if (dateRange === "weekend") {
    const saturday = addDays(startOfISOWeek(now), DAYS_FROM_MONDAY_TO_SATURDAY);
    return spanDays(saturday, addDays(saturday, 1));
  }
  if (dateRange === "custom" && customDates)
    return spanDays(parseISO(customDates.first), parseISO(customDates.last));
  return {};
}

/** Sets one end, and moves the other along if it would be passed. Ignores an incomplete `date`. */
export function changeCustomDate(dates: CustomDates, end: keyof CustomDates, date: string): CustomDates {
  // A browser's date field reports "" when cleared, and years such as 0002 while one is being typed.
  if (!/^2\d{3}-\d\d-\d\d$/.test(date)) return dates;
  const changedDates = { ...dates, [end]: date };
  return changedDates.first <= changedDates.last ? changedDates : { first: date, last: date };
}

function spanDays(firstDay: Date, lastDay: Date): DateInterval {
  return { from: firstDay.toISOString(), to: addDays(lastDay, 1).toISOString() };
}
