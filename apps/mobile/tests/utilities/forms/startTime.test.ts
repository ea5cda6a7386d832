import { findStartTimeError, suggestFirstStart, suggestNextStart } from "@/utilities/forms/startTime";

const NOW = new Date("2027-03-30T11:50:00Z");

it.each([
  ["2027-03-30T11:55:00Z", "start_too_soon"],
  ["2027-03-30T12:05:00Z", null],
  ["2028-03-29T12:00:00Z", null],
  ["2028-03-31T12:00:00Z", "start_too_far"]
])("classifies a start at %s as %s", (startAt, expected) => {
  expect(findStartTimeError(new Date(startAt), NOW)).toBe(expected);
});

it("proposes the day after the current day in the given zone", () => {
  expect(suggestFirstStart("18:00", "Pacific/Auckland", NOW)).toEqual({ date: "2027-04-01", time: "18:00" });
});

it.each([
  ["an upcoming item", "2027-04-02T12:00:00Z", "2027-04-09"],
  ["an item of last winter", "2027-01-07T13:00:00Z", "2027-04-01"],
  ["an item whose next week starts in 10 minutes", "2027-03-23T13:00:00Z", "2027-04-06"]
])("proposes the same weekday and local time after %s", (_description, previousStartAt, date) => {
  expect(suggestNextStart(previousStartAt, "Europe/Paris", NOW)).toEqual({ date, time: "14:00" });
});
