import type { GameDetail } from "@/api/games";
import type { TournamentDetail } from "@/api/tournaments";

export type ItemKind = "game" | "tournament";

/** The translation namespace of each kind. Both have the keys that the shared components use. */
export const NAMESPACES = { game: "games", tournament: "tournaments" } as const;

type CommonField = "id" | "startAt" | "timeZone" | "lat" | "lng" | "format" | "cancelReason";

/** A game or a tournament, reduced to what both detail screens show and act on. */
export interface DetailItem extends Pick<GameDetail, CommonField> {
  kind: ItemKind;
  name: string;
  /** The pitch's name and address, without repetition. */
  location: string;
  notes: string;
  status: GameDetail["status"] | TournamentDetail["status"];
  isOwn: boolean;
}

function formatLocation({ pitchName, address, lat, lng }: GameDetail | TournamentDetail): string {
  const isNameInAddress = address.toLowerCase().includes(pitchName.toLowerCase());
  const location = [isNameInAddress ? "" : pitchName, address].filter(Boolean).join(", ");
  return location || `${lat.toFixed(4)}, ${lng.toFixed(4)}`;
}

function getCommonFields(detail: GameDetail | TournamentDetail): Omit<DetailItem, "kind" | "name" | "notes"> {
  return { ...detail, location: formatLocation(detail), isOwn: detail.role === "organizing" };
}

export function convertGame(game: GameDetail): DetailItem {
  return { ...getCommonFields(game), kind: "game", name: game.pitchName, notes: game.notes };
}

export function convertTournament(tournament: TournamentDetail): DetailItem {
  return {
    ...getCommonFields(tournament),
    kind: "tournament",
    name: tournament.name,
    notes: tournament.description
  };
}

/** The route of the detail screen, which is also the path of the shared link. */
export function getItemPath({ kind, id }: Pick<DetailItem, "kind" | "id">): string {
  return `/${kind}/${encodeURIComponent(id)}`;
}
