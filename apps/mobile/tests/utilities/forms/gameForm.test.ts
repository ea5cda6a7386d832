import * as v from "valibot";

import { createGameSchema, createSavedGameValues } from "@/utilities/forms/gameForm";

import { createGame, SAMPLE_NOW } from "../../../dev/inMemoryApi/factories";

function listMessages(fields) {
  const values = { ...createSavedGameValues(createGame()), ...fields };
  const { issues = [] } = v.safeParse(createGameSchema(values, { now: SAMPLE_NOW }), values);
  return issues.map(({ message }) => message);
}

it.each([
  ["2027-06-01", "15:05", 1, ["The start time must be at least 15 minutes from now."]],
  ["2027-06-01", "15:15", 12, []],
  ["2028-06-02", "15:00", 1, ["The start time must be within a year from now."]],
  ["2028-05-20", "15:00", 2, []],
  ["2028-05-20", "15:00", 3, ["The last game must be within a year from now."]]
])("checks a start on %s at %s for %d weeks", (date, time, weekCount, expected) => {
  expect(listMessages({ startAt: { date, time }, weekCount })).toEqual(expected);
});
