import type { Services } from "@/services/types";

/**
 * The addresses of a production build. The server hosts the web app, so both default to the same origin.
 * Expo inlines `EXPO_PUBLIC_` variables at build time.
 */
export function readServerUrls(): Pick<Services, "apiUrl" | "webUrl"> {
  const webUrl = process.env.EXPO_PUBLIC_WEB_URL || globalThis.location?.origin;
  if (!webUrl) throw new Error("EXPO_PUBLIC_WEB_URL is not set: a native build needs the server's origin");
  return { webUrl, apiUrl: process.env.EXPO_PUBLIC_API_URL || webUrl };
}
