import { buildShareMessage } from "@/utilities/details/buildShareMessage";
import { convertGame, convertTournament } from "@/utilities/details/detailItem";

import { createGame, createTournament, SAMPLE_NOW } from "../../../dev/inMemoryApi/factories";

beforeEach(() => jest.useFakeTimers({ now: SAMPLE_NOW }));

it("names the day of a game that is today", () => {
  const lines = buildShareMessage(convertGame(createGame()), "https://link").split("\n");

  expect(lines).toEqual([
    "Pétanque game · Doubles",
    expect.stringMatching(/^Tuesday,? 1 June, 18:00$/),
    "Place Sathonay, Lyon",
    "https://link"
  ]);
});

it.each([
  ["Pétanque tournament · Grand Prix de Vienne · Triples", convertTournament(createTournament())],
  ["Cancelled · Pétanque game · Doubles", convertGame(createGame({ status: "cancelled" }))],
  ["Pétanque game", convertGame(createGame({ format: "other" }))]
])("starts with %s", (expectedHeadline, item) => {
  expect(buildShareMessage(item, "https://link").split("\n")[0]).toBe(expectedHeadline);
});
