/** Only a web page has a server-rendered summary. */
export function removeServerSummary(): void {}
