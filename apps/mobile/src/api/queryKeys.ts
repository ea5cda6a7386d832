import type { QueryClient } from "@tanstack/react-query";

/** Pins and clusters. They are the same for everyone, apart from blocks. */
export const mapKeys = { all: ["map"] as const };

export const gameKeys = {
  all: ["games"] as const,
  detail: (gameId: string) => ["games", gameId] as const
};

export const tournamentKeys = {
  all: ["tournaments"] as const,
  detail: (tournamentId: string) => ["tournaments", tournamentId] as const
};

/** Data of the signed-in user, dropped at sign-out. */
export const accountKeys = {
  all: ["account"] as const,
  profile: ["account", "profile"] as const,
  pushRegistration: ["account", "pushRegistration"] as const,
  blocks: ["account", "blocks"] as const,
  agenda: ["account", "agenda"] as const,
  upcomingAgenda: ["account", "agenda", "upcoming"] as const,
  pastAgenda: ["account", "agenda", "past"] as const
};

export const geocodeKeys = { all: ["geocode"] as const };

/** Call after any write to a game or a tournament: the map and the agenda may both show it. */
export function invalidateListings(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: mapKeys.all });
  void queryClient.invalidateQueries({ queryKey: accountKeys.agenda });
}
