/** Opens a picked file as a multipart part. In a browser, `uri` is a `blob:` URL. */
export async function openLocalFile(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  return response.blob();
}
