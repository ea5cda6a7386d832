import { addCalendarDays, convertToInstant, convertToWallClock } from "@/utilities/forms/wallClock";

const CONVERSIONS = [
  ["2027-06-12", "18:00", "Asia/Bangkok", "2027-06-12T11:00:00.000Z"],
  ["2027-03-23", "14:00", "Europe/Paris", "2027-03-23T13:00:00.000Z"],
  ["2027-03-30", "14:00", "Europe/Paris", "2027-03-30T12:00:00.000Z"],
  ["2027-06-12", "21:30", "America/Toronto", "2027-06-13T01:30:00.000Z"]
];

it.each(CONVERSIONS)("converts %s %s in %s to %s", (date, time, timeZone, expected) => {
  expect(convertToInstant({ date, time }, timeZone).toISOString()).toBe(expected);
});

it.each(CONVERSIONS)("reads %s %s in %s from %s", (date, time, timeZone, instant) => {
  expect(convertToWallClock(instant, timeZone)).toEqual({ date, time });
});

it("keeps the time of day when days are added across a daylight saving change", () => {
  expect(addCalendarDays({ date: "2027-03-23", time: "14:00" }, 14)).toEqual({
    date: "2027-04-06",
    time: "14:00"
  });
});
