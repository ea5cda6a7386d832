import { t } from "i18next";

import type { ApiError } from "@/api/errors";
import { forms } from "@/i18n/en/forms";

const PITCH_API_FIELDS = ["pitchName", "address", "lat", "lng"];

export interface FieldMessage {
  /** The name of a form field. */
  name: string;
  message: string;
}

function isTranslatedCode(code: string): code is keyof typeof forms.errors {
  return code in forms.errors;
}

/** Translates the API's field errors. A form's fields have the API's names, apart from the pitch. */
export function listFieldMessages({ fieldErrors }: ApiError): FieldMessage[] {
  return fieldErrors.map(({ field, code }) => ({
    name: PITCH_API_FIELDS.includes(field) ? "pitch" : field,
    message: t(`forms:errors.${isTranslatedCode(code) ? code : "invalid"}`)
  }));
}
