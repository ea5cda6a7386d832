import { mergeSubscriptions } from "@/utilities/live/mergeSubscriptions";

it("lists each value once", () => {
  const merged = mergeSubscriptions([{ cells: ["u05k"], gameIds: ["a"] }, { gameIds: ["a"] }]);

  expect(merged).toEqual({ cells: ["u05k"], gameIds: ["a"], tournamentIds: [] });
});

it("keeps the latest subscription within the server's limit", () => {
  const agendaIds = Array.from({ length: 600 }, (_, index) => `game-${index}`);

  const { gameIds } = mergeSubscriptions([{ gameIds: agendaIds }, { gameIds: ["open-game"] }]);

  expect(gameIds).toHaveLength(500);
  expect(gameIds).toContain("open-game");
});
