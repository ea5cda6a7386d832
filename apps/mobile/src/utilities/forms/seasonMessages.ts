import { t } from "i18next";

import type { Schemas } from "@/api/client";
import type { ApiError } from "@/api/errors";
import { seasonImport } from "@/i18n/en/seasonImport";

import { listFieldMessages, type FieldMessage } from "./fieldMessages";

function isFileErrorCode(code: string): code is keyof typeof seasonImport.fileErrors {
  return code in seasonImport.fileErrors;
}

function getColumnTitle(column: Schemas["Column"]): string {
  return t(`seasonImport:columns.${column}`);
}

/** A refusal of the whole file goes beside the file field. Its `fieldErrors` name the columns at fault. */
export function describeSeasonRefusal(error: ApiError): FieldMessage[] {
  if (!isFileErrorCode(error.code)) return listFieldMessages(error);
  const columns = error.fieldErrors.map(({ field }) => getColumnTitle(field as Schemas["Column"])).join(", ");
  return [{ name: "file", message: t(`seasonImport:fileErrors.${error.code}`, { columns }) }];
}

function describeCell(column: Schemas["Column"], { code, value }: Schemas["SeasonProblem"]): string {
  if (code === "invalid") return t(`seasonImport:invalidValues.${column}`, { value });
  if (code === "ambiguous" && column === "date") return t("seasonImport:problems.ambiguousDate", { value });
  return t(`seasonImport:problems.${code}`, { value });
}

/** "Date: “31/06/2027” is not a valid date." */
export function describeRowProblem(problem: Schemas["SeasonProblem"]): string {
  const { column } = problem;
  if (column === null) return t("seasonImport:problems.extra_cells");
  return t("seasonImport:problem", {
    column: getColumnTitle(column),
    message: describeCell(column, problem)
  });
}
