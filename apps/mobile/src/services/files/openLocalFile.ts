import { File } from "expo-file-system";

/** Opens a picked file as a multipart part. expo/fetch rejects React Native's `{uri}` parts. */
export async function openLocalFile(uri: string): Promise<Blob> {
  return new File(uri);
}
