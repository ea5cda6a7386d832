import type { GameDetail, Player } from "@/api/games";

/** Past this count, one tile stands for all the free seats. */
const MAX_FREE_TILE_COUNT = 7;

export type Seat = { key: string } & (
  { type: "player" | "guest"; player: Player } | { type: "free"; seatCount: number }
);

function listPlayerSeats(player: Player): Seat[] {
  const guestSeats = Array.from({ length: player.guestCount }, (_, index): Seat => ({
    key: `${player.id}-guest-${index}`,
    type: "guest",
    player
  }));
  return [{ key: player.id, type: "player", player }, ...guestSeats];
}

function listFreeSeats(freeSeats: number): Seat[] {
  if (freeSeats > MAX_FREE_TILE_COUNT) return [{ key: "free", type: "free", seatCount: freeSeats }];
  return Array.from({ length: freeSeats }, (_, index) => ({
    key: `free-${index}`,
    type: "free",
    seatCount: 1
  }));
}

/** Each player followed by their guests, then the free seats. */
export function listSeats({ players, freeSeats }: Pick<GameDetail, "players" | "freeSeats">): Seat[] {
  return [...players.flatMap(listPlayerSeats), ...listFreeSeats(freeSeats)];
}
