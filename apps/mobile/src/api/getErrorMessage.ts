import { t } from "i18next";

import { errors } from "@/i18n/en/errors";

import { ApiError, isServerUnreachable } from "./errors";

function isTranslatedCode(code: string): code is keyof typeof errors {
  return code in errors;
}

/** The user's text for any thrown value. */
export function getErrorMessage(error: unknown): string {
  if (isServerUnreachable(error)) return t("errors:server_unreachable");
  if (error instanceof ApiError && isTranslatedCode(error.code)) return t(`errors:${error.code}`);
  return t("errors:unknown");
}
