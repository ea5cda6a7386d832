import type { seasonImport as english } from "../en/seasonImport";

export const seasonImport: typeof english = {};
