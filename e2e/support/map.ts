import type { Page } from "@playwright/test";

import type { Coordinates } from "./items";

/** The device stores that make the map open on `center`. */
export function createMapStores({ lat, lng }: Coordinates, zoom = 13): Record<string, object> {
  return { map: { lastCamera: { center: { lat, lng }, zoom } } };
}

/** Resolves once the development map has drawn everything in view. */
export async function waitForMapTiles(page: Page): Promise<void> {
  await page.locator(".maplibregl-map[data-idle=true]").first().waitFor();
}
