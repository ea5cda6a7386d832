import type { Locator, Page } from "@playwright/test";

import type { Coordinates } from "./items";

/** The device stores that make the map open on `center`. */
export function createMapStores({ lat, lng }: Coordinates, zoom = 13): Record<string, object> {
  return { map: { lastCamera: { center: { lat, lng }, zoom } } };
}

/** Resolves once the development map has drawn everything in view. */
export async function waitForMapTiles(page: Page): Promise<void> {
  await page.locator(".maplibregl-map[data-idle=true]").first().waitFor();
}

export function findGamePin(page: Page, pitchName: string): Locator {
  return page.getByRole("button", { name: `Game at ${pitchName}` });
}

/** Drags from the right edge of a phone's map. */
export async function dragMap(page: Page, offset: { x: number; y: number }): Promise<void> {
  const start = { x: 340, y: 200 };
  await waitForMapTiles(page);
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + offset.x, start.y + offset.y, { steps: 5 });
  await page.mouse.up();
}
