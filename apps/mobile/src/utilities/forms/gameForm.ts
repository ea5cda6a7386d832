import { t } from "i18next";
import * as v from "valibot";

import type { Schemas } from "@/api/client";
import { FORMATS } from "@/utilities/filters/filters";

import { createStartSchema, createTextSchema, pitchSchema, type StartContext } from "./fieldSchemas";
import { getItemPitch, getPitchFields, getPitchTimeZone, type Pitch } from "./pitch";
import { getLatestStart, suggestFirstStart, suggestNextStart } from "./startTime";
import { addCalendarDays, convertToInstant, convertToWallClock, type WallClock } from "./wallClock";

export const MIN_TOTAL_PLAYERS = 2;
export const MAX_TOTAL_PLAYERS = 24;
export const MAX_WEEK_COUNT = 12;
export const MAX_NOTES_LENGTH = 300;

export const SUGGESTED_PLAYER_COUNTS: Partial<Record<Schemas["PlayFormat"], number>> = {
  singles: 2,
  doubles: 4,
  triples: 6,
  melee: 8
};

export interface GameFormValues {
  pitch: Pitch | null;
  startAt: WallClock;
  format: Schemas["PlayFormat"];
  totalPlayers: number;
  guestCount: number;
  weekCount: number;
  notes: string;
}

export function getLastWeeklyStart(firstStart: WallClock, weekCount: number): WallClock {
  return addCalendarDays(firstStart, (weekCount - 1) * 7);
}

/** The steppers keep the counts in range, so only the rules that depend on the clock are checked here. */
export function createGameSchema(values: GameFormValues, context: StartContext) {
  function isLastWeekInRange(weekCount: number): boolean {
    const lastStartAt = convertToInstant(
      getLastWeeklyStart(values.startAt, weekCount),
      getPitchTimeZone(values.pitch)
    );
    return weekCount === 1 || lastStartAt <= getLatestStart(context.now);
  }
  return v.pipe(
    v.object({
      pitch: pitchSchema,
      startAt: createStartSchema(values.pitch, context),
      format: v.picklist(FORMATS),
      totalPlayers: v.number(),
      guestCount: v.number(),
      weekCount: v.pipe(v.number(), v.check(isLastWeekInRange, t("forms:errors.last_week_too_far"))),
      notes: createTextSchema(MAX_NOTES_LENGTH)
    }),
    v.transform(({ pitch, ...fields }) => ({ ...getPitchFields(pitch), ...fields }))
  );
}

export function createEmptyGameValues(now: Date): GameFormValues {
  return {
    pitch: null,
    startAt: suggestFirstStart("18:00", getPitchTimeZone(null), now),
    format: "doubles",
    totalPlayers: 4,
    guestCount: 0,
    weekCount: 1,
    notes: ""
  };
}

export function createSavedGameValues(game: Schemas["GameDetail"]): GameFormValues {
  return {
    pitch: getItemPitch(game),
    startAt: convertToWallClock(game.startAt, game.timeZone),
    format: game.format,
    totalPlayers: game.totalPlayers,
    guestCount: 0,
    weekCount: 1,
    notes: game.notes
  };
}

export function createCopiedGameValues(game: Schemas["GameDetail"], now: Date): GameFormValues {
  return { ...createSavedGameValues(game), startAt: suggestNextStart(game.startAt, game.timeZone, now) };
}
