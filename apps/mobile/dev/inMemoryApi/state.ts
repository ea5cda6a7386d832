import type { Schemas } from "@/api/client";

import { createProfile } from "./factories";

/** Items are stored as the signed-in user sees them: `role` says what that user is to each. */
export interface ApiState {
  profile: Schemas["Profile"];
  games: Schemas["GameDetail"][];
  tournaments: Schemas["TournamentDetail"][];
  /** By item id. */
  unseenChanges: Record<string, Schemas["ChangeKind"][]>;
  places: Schemas["GeocodeResult"][];
  blockedUsers: { id: string; displayName: string }[];
}

export function createState(overrides: Partial<ApiState>): ApiState {
  return {
    profile: createProfile(),
    games: [],
    tournaments: [],
    unseenChanges: {},
    places: [],
    blockedUsers: [],
    ...overrides
  };
}
