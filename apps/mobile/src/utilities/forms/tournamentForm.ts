import { t } from "i18next";
import * as v from "valibot";

import type { Schemas } from "@/api/client";
import { getFormatLocale } from "@/i18n/locale";
import { CATEGORIES, FORMATS } from "@/utilities/filters/filters";

import {
  createPhoneSchema,
  createStartSchema,
  createTextSchema,
  MAX_CLUB_NAME_LENGTH,
  pitchSchema,
  type StartContext
} from "./fieldSchemas";
import { formatEntryFeeInput, parseEntryFee } from "./parseEntryFee";
import { formatPhoneNumberInput } from "./phoneNumber";
import { getItemPitch, getPitchFields, getPitchTimeZone, type Pitch } from "./pitch";
import { suggestFirstStart, suggestNextStart } from "./startTime";
import { convertToWallClock, type WallClock } from "./wallClock";

export const MAX_NAME_LENGTH = 80;
export const MAX_DESCRIPTION_LENGTH = 500;

export interface TournamentFormValues {
  name: string;
  pitch: Pitch | null;
  startAt: WallClock;
  format: Schemas["PlayFormat"];
  category: Schemas["TournamentCategory"];
  entryFee: string;
  entryFeeUnit: Schemas["EntryFeeUnit"];
  organizerPhone: string;
  clubName: string;
  licenceRequired: boolean;
  /** The URI of a picked file, or of the saved poster. */
  poster: string | null;
  description: string;
}

/** The fee's cap depends on the currency, and is left to the server. */
export function createTournamentSchema(values: TournamentFormValues, context: StartContext) {
  return v.pipe(
    v.object({
      name: v.pipe(createTextSchema(MAX_NAME_LENGTH), v.nonEmpty(t("forms:errors.name_required"))),
      pitch: pitchSchema,
      startAt: createStartSchema(values.pitch, context),
      format: v.picklist(FORMATS),
      category: v.picklist(CATEGORIES),
      entryFee: v.pipe(v.string(), v.transform(parseEntryFee), v.number(t("forms:errors.fee_invalid"))),
      entryFeeUnit: v.picklist(["team", "player"]),
      organizerPhone: createPhoneSchema(values.pitch),
      clubName: createTextSchema(MAX_CLUB_NAME_LENGTH),
      licenceRequired: v.boolean(),
      poster: v.nullable(v.string()),
      description: createTextSchema(MAX_DESCRIPTION_LENGTH)
    }),
    v.transform(({ pitch, ...fields }) => ({ ...getPitchFields(pitch), currency: pitch.currency, ...fields }))
  );
}

export function createEmptyTournamentValues(now: Date): TournamentFormValues {
  return {
    name: "",
    pitch: null,
    startAt: suggestFirstStart("14:00", getPitchTimeZone(null), now),
    format: "doubles",
    category: "open",
    entryFee: "",
    entryFeeUnit: "team",
    organizerPhone: "",
    clubName: "",
    licenceRequired: false,
    poster: null,
    description: ""
  };
}

export function createSavedTournamentValues(
  tournament: Schemas["TournamentDetail"],
  posterUri: string | null
): TournamentFormValues {
  const { name, format, category, entryFeeUnit, clubName, licenceRequired, description } = tournament;
  return {
    name,
    pitch: getItemPitch(tournament),
    startAt: convertToWallClock(tournament.startAt, tournament.timeZone),
    format,
    category,
    entryFee: formatEntryFeeInput(tournament.entryFee, getFormatLocale()),
    entryFeeUnit,
    organizerPhone: formatPhoneNumberInput(tournament.organizerPhone ?? ""),
    clubName,
    licenceRequired,
    poster: posterUri,
    description
  };
}

/** The poster is not copied, because it shows the earlier date. */
export function createCopiedTournamentValues(
  tournament: Schemas["TournamentDetail"],
  now: Date
): TournamentFormValues {
  const startAt = suggestNextStart(tournament.startAt, tournament.timeZone, now);
  return { ...createSavedTournamentValues(tournament, null), startAt };
}
