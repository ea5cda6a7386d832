import { isSameMinute } from "date-fns/isSameMinute";

import type { ZonedStart } from "@/utilities/format/dates";

import { getPitchTimeZone, type Pitch } from "./pitch";
import { convertToInstant, type WallClock } from "./wallClock";

/**
 * A form estimates the pitch's zone from its geohash cell, and the server derives it from the exact pin.
 * Near a zone border they can differ: `sendStartAt` then stores the typed time in the zone of `savedItem`.
 */
export async function correctStartTime<Item extends ZonedStart>(
  savedItem: Item,
  typedValues: { pitch: Pitch | null; startAt: WallClock },
  sendStartAt: (startAt: string) => Promise<Item>
): Promise<Item> {
  if (savedItem.timeZone === getPitchTimeZone(typedValues.pitch)) return savedItem;
  const startAt = convertToInstant(typedValues.startAt, savedItem.timeZone);
  return isSameMinute(startAt, savedItem.startAt) ? savedItem : sendStartAt(startAt.toISOString());
}
