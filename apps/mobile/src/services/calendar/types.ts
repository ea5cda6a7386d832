export interface CalendarEvent {
  title: string;
  startDate: Date;
  endDate: Date;
  timeZone: string;
  location: string;
  notes: string;
  /** The same event as an iCalendar file, for platforms without a system event dialog. */
  fileUrl: string;
}

export type AddToCalendarResult = "opened" | "permissionDenied";
