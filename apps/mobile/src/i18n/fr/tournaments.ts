import type { tournaments as english } from "../en/tournaments";

export const tournaments: typeof english = {};
