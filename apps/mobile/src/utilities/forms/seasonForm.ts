import { t } from "i18next";
import * as v from "valibot";

import type { PickedSpreadsheet } from "@/services/files/pickSpreadsheet";

import { createPhoneSchema, createTextSchema, MAX_CLUB_NAME_LENGTH, pitchSchema } from "./fieldSchemas";
import { getPitchFields, type Pitch } from "./pitch";

const MAX_FILE_BYTES = 1024 * 1024;

export interface SeasonFormValues {
  file: PickedSpreadsheet | null;
  pitch: Pitch | null;
  organizerPhone: string;
  clubName: string;
  licenceRequired: boolean;
}

export const EMPTY_SEASON_VALUES: SeasonFormValues = {
  file: null,
  pitch: null,
  organizerPhone: "",
  clubName: "",
  licenceRequired: false
};

export function createSeasonSchema(values: SeasonFormValues) {
  const fileSchema = v.pipe(
    v.nonNullable(
      v.custom<PickedSpreadsheet | null>(() => true),
      t("seasonImport:fileErrors.file_required")
    ),
    v.check(
      ({ byteCount }) => byteCount <= MAX_FILE_BYTES,
      t("seasonImport:fileErrors.season_file_too_large")
    ),
    v.transform(({ uri }) => uri)
  );
  return v.pipe(
    v.object({
      file: fileSchema,
      pitch: pitchSchema,
      organizerPhone: createPhoneSchema(values.pitch),
      clubName: createTextSchema(MAX_CLUB_NAME_LENGTH),
      licenceRequired: v.boolean()
    }),
    v.transform(({ pitch, ...fields }) => ({ ...getPitchFields(pitch), ...fields }))
  );
}
