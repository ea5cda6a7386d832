import { openLocalFile } from "@/services/files/openLocalFile";

type PartValue = string | number | boolean | null | undefined;

/**
 * Returns the openapi-fetch options that send `body` as multipart, without its null and undefined values.
 * `body[fileField]` is the URI of a local file, whose content is sent in its place.
 */
export async function createMultipartOptions<Body extends Record<string, PartValue>>(
  body: Body,
  fileField: keyof Body
): Promise<{ body: Body; bodySerializer: () => FormData }> {
  const formData = new FormData();
  for (const [name, value] of Object.entries(body)) {
    if (value === null || value === undefined) continue;
    formData.append(name, name === fileField ? await openLocalFile(String(value)) : String(value));
  }
  return { body, bodySerializer: () => formData };
}
