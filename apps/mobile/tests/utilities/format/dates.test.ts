import { formatCountdown, formatDay, formatTime, formatTimeZoneHint } from "@/utilities/format/dates";

import { SAMPLE_NOW } from "../../../dev/inMemoryApi/factories";

const inParis = (startAt) => ({ startAt, timeZone: "Europe/Paris" });

it("shows the time of the pitch, not of the device", () => {
  expect(formatTime({ startAt: "2027-06-12T11:00:00Z", timeZone: "Asia/Bangkok" })).toBe("18:00");
});

it.each([
  [inParis("2027-06-01T21:59:00Z"), "Today"],
  [inParis("2027-06-01T22:00:00Z"), "Tomorrow"],
  [inParis("2027-05-31T10:00:00Z"), "Yesterday"],
  [{ startAt: "2027-06-01T18:00:00Z", timeZone: "Asia/Bangkok" }, "Tomorrow"],
  [inParis("2027-06-12T12:00:00Z"), /^Saturday,? 12 June$/],
  [inParis("2028-01-08T12:00:00Z"), /^Saturday,? 8 January 2028$/]
])("names the day of %j as %s", (start, expectedText) => {
  expect(formatDay(start, SAMPLE_NOW)).toMatch(expectedText);
});

it.each([
  ["2027-06-01T12:59:00Z", null],
  ["2027-06-01T13:01:00Z", "In 1 minute"],
  ["2027-06-01T16:00:00Z", "In 3 hours"],
  ["2027-06-02T16:00:00Z", "In 27 hours"],
  ["2027-06-13T08:00:00Z", "In 12 days"]
])("counts down to %s as %s", (startAt, expectedText) => {
  expect(formatCountdown(inParis(startAt), SAMPLE_NOW)).toBe(expectedText);
});

it.each([
  ["Europe/Madrid", null],
  ["Asia/Kolkata", "Local time at the pitch (UTC+5:30)"],
  ["America/Toronto", "Local time at the pitch (UTC−4)"]
])("gives for a pitch in %s the hint %s", (timeZone, expectedHint) => {
  expect(formatTimeZoneHint({ startAt: "2027-06-12T11:00:00Z", timeZone })).toBe(expectedHint);
});
