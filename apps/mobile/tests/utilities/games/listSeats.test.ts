import { listSeats } from "@/utilities/games/listSeats";

it("puts guests after their host and free seats last", () => {
  const players = [
    { id: "host", displayName: "Camille", guestCount: 2 },
    { id: "other", displayName: "Karim", guestCount: 0 }
  ];

  const seats = listSeats({ players, freeSeats: 2 });

  expect(seats.map(({ type }) => type)).toEqual(["player", "guest", "guest", "player", "free", "free"]);
});

it("groups 8 or more free seats in one tile", () => {
  expect(listSeats({ players: [], freeSeats: 8 })).toEqual([{ key: "free", type: "free", seatCount: 8 }]);
});
