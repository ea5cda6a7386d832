import type { Schemas } from "@/api/client";

/** Tuesday 1 June 2027, 15:00 in Paris. The factories' dates follow it. */
export const SAMPLE_NOW = new Date("2027-06-01T13:00:00Z");

const CREATED_AT = "2027-05-30T08:00:00Z";

export function createProfile(fields: Partial<Schemas["Profile"]> = {}): Schemas["Profile"] {
  return {
    id: "user-fanny",
    displayName: "Fanny",
    provider: "google",
    needsDisplayName: false,
    createdAt: CREATED_AT,
    ...fields
  };
}

/** Today at 18:00 in Lyon, with 2 of 4 seats taken. Seat counts follow `players` and `totalPlayers`. */
export function createGame(fields: Partial<Schemas["GameDetail"]> = {}): Schemas["GameDetail"] {
  const {
    totalPlayers = 4,
    players = [
      { id: "user-camille", displayName: "Camille", guestCount: 0 },
      { id: "user-karim", displayName: "Karim", guestCount: 0 }
    ]
  } = fields;
  const takenSeats = players.reduce((sum, player) => sum + 1 + player.guestCount, 0);
  return {
    id: "game-1",
    pitchName: "Place Sathonay",
    address: "Place Sathonay, Lyon",
    lat: 45.7691,
    lng: 4.8303,
    geohash: "u05kq8b2n",
    startAt: "2027-06-01T16:00:00Z",
    timeZone: "Europe/Paris",
    format: "doubles",
    totalPlayers,
    players,
    playerIds: players.map((player) => player.id),
    organizerId: players[0]?.id ?? null,
    takenSeats,
    freeSeats: totalPlayers - takenSeats,
    status: takenSeats < totalPlayers ? "open" : "full",
    notes: "",
    cancelReason: null,
    waitlistCount: 0,
    waitlistPosition: null,
    role: null,
    revision: 0,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...fields
  };
}

/** Saturday 12 June at 14:00 in Vienne. */
export function createTournament(
  fields: Partial<Schemas["TournamentDetail"]> = {}
): Schemas["TournamentDetail"] {
  return {
    id: "tournament-1",
    name: "Grand Prix de Vienne",
    announcerId: "user-camille",
    clubName: "",
    description: "",
    licenceRequired: false,
    pitchName: "Boulodrome municipal",
    address: "Vienne, France",
    lat: 45.5256,
    lng: 4.8743,
    geohash: "u05e2pvqe",
    startAt: "2027-06-12T12:00:00Z",
    timeZone: "Europe/Paris",
    format: "triples",
    category: "open",
    entryFee: 15,
    entryFeeUnit: "team",
    currency: "EUR",
    organizerPhone: "+33639981234",
    approved: false,
    posterUrl: null,
    thumbnailUrl: null,
    previewImageUrl: null,
    status: "scheduled",
    cancelReason: null,
    followerCount: 0,
    role: null,
    revision: 0,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...fields
  };
}

export function createPlace(fields: Partial<Schemas["GeocodeResult"]> = {}): Schemas["GeocodeResult"] {
  return {
    kind: "town",
    name: "Lyon",
    address: "Lyon",
    region: "Auvergne-Rhône-Alpes",
    country: "France",
    countryCode: "FR",
    lat: 45.764,
    lng: 4.835,
    timeZone: "Europe/Paris",
    isApproximate: false,
    ...fields
  };
}
