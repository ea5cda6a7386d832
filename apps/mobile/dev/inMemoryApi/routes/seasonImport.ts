import type { SeasonPreview, SeasonRow } from "@/api/seasonImport";

import { defineRoute } from "../defineRoute";

export function createSeasonRow(fields: Partial<SeasonRow> = {}): SeasonRow {
  return {
    rowNumber: 2,
    status: "valid",
    name: "Concours de la fête",
    startAt: "2027-06-05T12:30:00Z",
    format: "melee",
    category: "open",
    entryFee: 7.5,
    entryFeeUnit: "team",
    description: "",
    problems: [],
    ...fields
  };
}

export function createSeasonPreview(fields: Partial<SeasonPreview> = {}): SeasonPreview {
  const rows = [createSeasonRow()];
  return { timeZone: "Europe/Paris", currency: "EUR", dateOrder: null, ignoredColumns: [], rows, ...fields };
}

/** Only the real server reads spreadsheets: here every file holds one valid row. */
export const seasonImportRoutes = [
  defineRoute("post", "/season-imports/preview", () => createSeasonPreview()),
  defineRoute("post", "/season-imports", () => ({ createdCount: 1, duplicateCount: 0, invalidCount: 0 }))
];
