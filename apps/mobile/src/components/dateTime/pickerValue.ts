import { formatShortDay, formatTime } from "@/utilities/format/dates";
import { readWallClock } from "@/utilities/forms/wallClock";

import type { DateTimeInputProps } from "./types";

/** No zone changes its clocks on this day, so every time of day exists on it. */
const TIME_CARRIER_DATE = "2001-01-15";

function convertToIsoDateTime(mode: DateTimeInputProps["mode"], value: string): string {
  return mode === "date" ? `${value}T12:00:00` : `${TIME_CARRIER_DATE}T${value}:00`;
}

/** The props that the iOS and Android pickers share. Both work on a `Date` in the device's zone. */
export function createPickerProps({ mode, value, min, max, onChange }: DateTimeInputProps) {
  return {
    mode,
    value: new Date(convertToIsoDateTime(mode, value)),
    minimumDate: min ? new Date(`${min}T00:00:00`) : undefined,
    maximumDate: max ? new Date(`${max}T23:59:59`) : undefined,
    onValueChange: (_event: unknown, date: Date) => onChange(readWallClock(date)[mode])
  };
}

/** "Tomorrow", "Sat 23 Jan" or "18:00" */
export function formatInputValue({ mode, value, today }: DateTimeInputProps): string {
  const start = { startAt: `${convertToIsoDateTime(mode, value)}Z`, timeZone: "UTC" };
  if (mode === "time") return formatTime(start);
  return formatShortDay(start, new Date(`${today ?? readWallClock(new Date()).date}T12:00:00Z`));
}
