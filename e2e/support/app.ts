import type { Page } from "@playwright/test";

import type { TestUser } from "./api";
import { API_URL } from "./urls";

export interface OpenAppOptions {
  user?: TestUser;
  /** The state of device stores by name, such as `{ settings: { palette: 2 } }`. */
  stores?: Record<string, object>;
}

/** Opens the app after the welcome screen. The stores are written once, so a reload keeps later changes. */
export async function openApp(
  page: Page,
  path = "/",
  { user, stores = {} }: OpenAppOptions = {}
): Promise<void> {
  const states = {
    ...stores,
    settings: { hasSeenWelcome: true, adConsent: "declined", ...stores.settings },
    session: { user: user?.profile ?? null }
  };
  const entries = Object.entries(states).map(([name, state]) => [
    name,
    JSON.stringify({ state, version: 1 })
  ]);
  if (user) entries.push(["sessionToken", user.token]);
  await page.addInitScript((storedEntries) => {
    if (localStorage.getItem("isArranged")) return;
    localStorage.setItem("isArranged", "true");
    for (const [name, value = ""] of storedEntries) localStorage.setItem(`cochonnet.${name}`, value);
  }, entries);
  await page.goto(path);
}

const API_PATH_PATTERN = /^\/(auth|devices|games|geocode|health|me|tournaments)(\/|$)/;

function isApiUrl(url: URL): boolean {
  return url.origin === API_URL && API_PATH_PATTERN.test(url.pathname);
}

/** Fails every API call while the app's own files still load, as on a phone with no signal. */
export async function disconnectApi(page: Page): Promise<void> {
  await page.route(isApiUrl, (route) => route.abort("internetdisconnected"));
}

export async function reconnectApi(page: Page): Promise<void> {
  await page.unroute(isApiUrl);
}
