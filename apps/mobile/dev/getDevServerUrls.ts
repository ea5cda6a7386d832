import Constants from "expo-constants";

import type { Services } from "@/services/types";

const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? "8000";

/** Under Metro the API is on Metro's host. An exported bundle is served by the API itself. */
export function getDevServerUrls(): Pick<Services, "apiUrl" | "webUrl"> {
  const hostUri = Constants.expoConfig?.hostUri;
  const webUrl = hostUri ? `http://${hostUri}` : globalThis.location.origin;
  return { webUrl, apiUrl: __DEV__ ? `http://${new URL(webUrl).hostname}:${API_PORT}` : webUrl };
}
