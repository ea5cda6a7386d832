import { getLanguage } from "@/i18n/locale";

import { getResponseData, type Api, type Schemas } from "./client";
import { createMultipartOptions } from "./multipart";

/** `file` is the URI of a local file. */
export type SeasonFields = Schemas["SeasonImportForm"];
export type SeasonPreview = Schemas["SeasonPreview"];
export type SeasonRow = Schemas["SeasonRow"];
export type SeasonImportResult = Schemas["SeasonImportResult"];

export function buildTemplateUrl(apiUrl: string): string {
  return `${apiUrl}/season-imports/template?language=${getLanguage()}`;
}

export async function previewSeason({ uploadClient }: Api, fields: SeasonFields): Promise<SeasonPreview> {
  return getResponseData(
    uploadClient.POST("/season-imports/preview", await createMultipartOptions(fields, "file"))
  );
}

export async function importSeason({ uploadClient }: Api, fields: SeasonFields): Promise<SeasonImportResult> {
  return getResponseData(uploadClient.POST("/season-imports", await createMultipartOptions(fields, "file")));
}
