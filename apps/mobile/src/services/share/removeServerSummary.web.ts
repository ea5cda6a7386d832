/** Removes the server-rendered summary of a shared link, which covers the app while it loads. */
export function removeServerSummary(): void {
  document.getElementById("share-summary")?.remove();
}
