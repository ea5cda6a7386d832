import { getDocumentAsync } from "expo-document-picker";

import { openLocalFile } from "./openLocalFile";

// Android and Windows label CSV files with several media types, so all of them are offered.
const SPREADSHEET_MEDIA_TYPES = [
  "text/csv",
  "text/comma-separated-values",
  "text/tab-separated-values",
  "text/plain",
  "application/vnd.ms-excel",
  "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
];

export interface PickedSpreadsheet {
  name: string;
  uri: string;
  byteCount: number;
}

/** Resolves to null when the user closes the file picker. */
export async function pickSpreadsheet(): Promise<PickedSpreadsheet | null> {
  const { assets } = await getDocumentAsync({ type: SPREADSHEET_MEDIA_TYPES, base64: false });
  const asset = assets?.[0];
  if (!asset) return null;
  const file = await openLocalFile(asset.uri);
  return { name: asset.name, uri: asset.uri, byteCount: file.size };
}
