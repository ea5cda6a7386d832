export type EndedStatus = "cancelled" | "past";

interface ScheduledItem {
  startAt: string;
  /** Absent from a pin. */
  status?: string;
}

/** Null while the item is upcoming. `now` counts too, because a cached `status` can predate the start. */
export function getEndedStatus({ startAt, status }: ScheduledItem, now: Date): EndedStatus | null {
  if (status === "cancelled" || status === "past") return status;
  return new Date(startAt) <= now ? "past" : null;
}
