import { readFile } from "node:fs/promises";

import { TZDate } from "@date-fns/tz";
import { addDays, set } from "date-fns";

import { readData, type Schemas, type TestUser } from "./api";
import { API_URL } from "./urls";

export interface Coordinates {
  lat: number;
  lng: number;
}

/** A point in Poland or eastern Germany: the browser's time zone offset, and far from the sample data. */
export function createRandomCoordinates(): Coordinates {
  return { lat: 50.9 + Math.random() * 2.6, lng: 14.5 + Math.random() * 8 };
}

/** A start at `hours` o'clock in Paris, `dayCount` days from today. */
export function createStartAt(dayCount: number, hours = 18): string {
  const day = addDays(TZDate.tz("Europe/Paris"), dayCount);
  return set(day, { hours, minutes: 0, seconds: 0, milliseconds: 0 }).toISOString();
}

export function createGame(organizer: TestUser, fields: Partial<Schemas["GameCreate"]> = {}) {
  const body: Schemas["GameCreate"] = {
    pitchName: "Place Sathonay",
    address: "Place Sathonay, Lyon",
    ...createRandomCoordinates(),
    startAt: createStartAt(1),
    format: "doubles",
    totalPlayers: 4,
    ...fields
  };
  return readData(organizer.client.POST("/games", { body }));
}

export function joinGame(player: TestUser, gameId: string) {
  return readData(player.client.POST("/games/{game_id}/join", { params: { path: { game_id: gameId } } }));
}

export async function createTournament(
  announcer: TestUser,
  { posterPath, ...fields }: Record<string, string | number | boolean> = {}
): Promise<Schemas["TournamentDetail"]> {
  const values = {
    name: "Grand Prix d’hiver",
    startAt: createStartAt(12, 14),
    format: "triples",
    category: "open",
    entryFee: 15,
    currency: "EUR",
    address: "Boulodrome municipal, Vienne",
    ...createRandomCoordinates(),
    organizerPhone: "+33639981234",
    ...fields
  };
  const body = new FormData();
  for (const [name, value] of Object.entries(values)) body.append(name, String(value));
  if (posterPath) body.append("poster", new Blob([await readFile(String(posterPath))]), "poster.jpg");
  const headers = { Authorization: `Bearer ${announcer.token}` };
  const response = await fetch(`${API_URL}/tournaments`, { method: "POST", headers, body });
  if (!response.ok)
    throw new Error(`POST /tournaments answered ${response.status}: ${await response.text()}`);
  return (await response.json()) as Schemas["TournamentDetail"];
}
