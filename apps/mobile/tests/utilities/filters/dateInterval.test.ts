import { changeCustomDate, getDateInterval } from "@/utilities/filters/dateInterval";

const customDates = { first: "2027-03-27", last: "2027-03-28" };

it.each([
  ["today", "2027-06-01T15:00+02:00", "2027-05-31T22:00:00.000Z", "2027-06-01T22:00:00.000Z"],
  ["weekend", "2027-06-01T15:00+02:00", "2027-06-04T22:00:00.000Z", "2027-06-06T22:00:00.000Z"],
  ["weekend", "2027-06-06T10:00+02:00", "2027-06-04T22:00:00.000Z", "2027-06-06T22:00:00.000Z"],
  ["weekend", "2027-06-07T00:10+02:00", "2027-06-11T22:00:00.000Z", "2027-06-13T22:00:00.000Z"],
  ["custom", "2027-03-01T10:00+01:00", "2027-03-26T23:00:00.000Z", "2027-03-28T22:00:00.000Z"],
  ["any", "2027-06-01T15:00+02:00", undefined, undefined]
])("%s at %s runs from %s to %s", (dateRange, now, from, to) => {
  expect(getDateInterval({ dateRange, customDates }, new Date(now))).toEqual({ from, to });
});

it.each([
  ["last", "2027-04-02", { first: "2027-03-27", last: "2027-04-02" }],
  ["first", "2027-04-02", { first: "2027-04-02", last: "2027-04-02" }],
  ["last", "2027-03-20", { first: "2027-03-20", last: "2027-03-20" }],
  ["last", "", customDates],
  ["last", "0002-03-28", customDates]
])("changing the %s date to %j gives %j", (end, date, expected) => {
  expect(changeCustomDate(customDates, end, date)).toEqual(expected);
});
