import { isSameMinute } from "date-fns/isSameMinute";
import { t } from "i18next";
import * as v from "valibot";

import { normalizePhoneNumber } from "./phoneNumber";
import { getPitchTimeZone, type Pitch } from "./pitch";
import { findStartTimeError } from "./startTime";
import { convertToInstant } from "./wallClock";

export const MAX_CLUB_NAME_LENGTH = 80;

export function createTextSchema(maxLength: number) {
  return v.pipe(v.string(), v.trim(), v.maxLength(maxLength, t("forms:errors.too_long")));
}

/** The pitch picker has already checked the attributes. */
export const pitchSchema = v.nonNullable(
  v.custom<Pitch | null>(() => true),
  () => t("forms:errors.pitch_required")
);

export interface StartContext {
  now: Date;
  /** When editing, the current start. It stays valid however close it has come. */
  savedStartAt?: string;
}

/** Converts a wall-clock start at `pitch` to an ISO 8601 instant. */
export function createStartSchema(pitch: Pitch | null, { now, savedStartAt }: StartContext) {
  return v.pipe(
    v.object({ date: v.string(), time: v.string() }),
    v.rawTransform(({ dataset, addIssue }) => {
      const startAt = convertToInstant(dataset.value, getPitchTimeZone(pitch));
      if (savedStartAt && isSameMinute(startAt, savedStartAt)) return savedStartAt;
      const code = findStartTimeError(startAt, now);
      if (code) addIssue({ message: t(`forms:errors.${code}`) });
      return startAt.toISOString();
    })
  );
}

/** Converts to E.164. Without a known country the text is kept, and the server reads it. */
export function createPhoneSchema(pitch: Pitch | null) {
  const countryCode = pitch?.countryCode ?? null;
  return v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty(t("forms:errors.phone_required")),
    v.check(
      (text) => countryCode === null || normalizePhoneNumber(text, countryCode) !== null,
      t("forms:errors.invalid_phone")
    ),
    v.transform((text) => normalizePhoneNumber(text, countryCode) ?? text)
  );
}
