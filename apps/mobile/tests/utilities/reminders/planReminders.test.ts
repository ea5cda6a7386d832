import { createAgendaItem } from "@/utilities/agenda/agendaItem";
import { planReminders } from "@/utilities/reminders/planReminders";

import { createGame, createTournament, SAMPLE_NOW } from "../../../dev/inMemoryApi/factories";

const createGameItem = (fields) => createAgendaItem(createGame({ role: "joined", ...fields }));

it("describes a game at its start minus the lead time", () => {
  expect(planReminders([createGameItem({})], 60, SAMPLE_NOW)).toEqual([
    {
      notificationId: "/game/game-1",
      path: "/game/game-1",
      fireAt: Date.parse("2027-06-01T15:00:00Z"),
      title: "Pétanque at 18:00: Place Sathonay",
      body: "Doubles · Place Sathonay, Lyon"
    }
  ]);
});

it("reminds the follower of a tournament", () => {
  const item = createAgendaItem(createTournament({ role: "following" }));

  expect(planReminders([item], 180, SAMPLE_NOW)).toMatchObject([
    { title: "Grand Prix de Vienne starts at 14:00" }
  ]);
});

it.each([
  ["starts within the lead time", { startAt: "2027-06-01T13:30:00Z" }],
  ["is cancelled", { status: "cancelled" }],
  ["has the user on its waitlist", { role: "waiting" }]
])("plans nothing for a game that %s", (_description, fields) => {
  expect(planReminders([createGameItem(fields)], 60, SAMPLE_NOW)).toEqual([]);
});

it("keeps the earliest 60 reminders", () => {
  const items = Array.from({ length: 70 }, (_, index) =>
    createGameItem({
      id: `day-${70 - index}`,
      startAt: new Date(Date.UTC(2027, 6, 70 - index)).toISOString()
    })
  );

  const reminders = planReminders(items, 60, SAMPLE_NOW);

  expect([reminders.length, reminders.at(-1).path]).toEqual([60, "/game/day-60"]);
});
