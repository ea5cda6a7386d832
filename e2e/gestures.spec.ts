import { expect, test, type Page } from "@playwright/test";

import { createUser } from "./support/api";
import { openApp } from "./support/app";
import { dragWithMouse, dragWithTouch } from "./support/drag";
import { createGame, createRandomCoordinates } from "./support/items";
import { createMapStores, findGamePin } from "./support/map";

const PITCH_NAME = "Terrain du Port";

test.use({ hasTouch: true });

async function openMapWithGame(page: Page): Promise<void> {
  const position = createRandomCoordinates();
  await createGame(await createUser(), { ...position, pitchName: PITCH_NAME });
  await openApp(page, "/", { stores: createMapStores(position) });
}

async function openFilterSheet(page: Page): Promise<void> {
  await openApp(page, "/", { stores: createMapStores(createRandomCoordinates()) });
  await page.getByRole("button", { name: /^Filters/ }).click();
}

for (const [input, drag] of Object.entries({ mouse: dragWithMouse, touch: dragWithTouch })) {
  test.describe(`with ${input} input`, () => {
    test("dragging a card up expands the list and opens no game", async ({ page }) => {
      await openMapWithGame(page);

      await drag(page.getByTestId("results").getByText(PITCH_NAME), { y: -250 });

      await expect(page.getByRole("button", { name: "Show the map" })).toBeVisible();
      await expect(page).toHaveURL("/");
    });

    test("dragging the header down collapses the list", async ({ page }) => {
      await openMapWithGame(page);
      await page.getByRole("button", { name: "Show the whole list" }).click();

      await drag(page.getByRole("heading", { name: "1 game" }), { y: 250 });

      await expect(page.getByRole("button", { name: "Show the whole list" })).toBeVisible();
    });

    test("dragging a summary down brings the list back", async ({ page }) => {
      await openMapWithGame(page);
      await findGamePin(page, PITCH_NAME).click();

      await drag(page.getByTestId("summary").getByRole("heading"), { y: 140 });

      await expect(page.getByTestId("results")).toBeVisible();
    });

    test("dragging a sheet's title down closes it", async ({ page }) => {
      await openFilterSheet(page);

      await drag(page.getByRole("heading", { name: "Filters" }), { y: 200 });

      await expect(page.getByRole("dialog")).toBeHidden();
    });

    test("a swipe turns to the next welcome card", async ({ page }) => {
      await page.goto("/");

      await drag(page.getByRole("heading", { name: "Find a game, wherever you are" }), { x: -150 });

      await expect(page.getByRole("heading", { name: "Follow the club tournaments" })).toBeVisible();
    });
  });
}

for (const { reducedMotion, expectedDuration } of [
  { reducedMotion: "no-preference", expectedDuration: "0.3s" },
  { reducedMotion: "reduce", expectedDuration: "0s" }
] as const) {
  test(`a sheet slides in for ${expectedDuration} with reduced motion set to ${reducedMotion}`, async ({
    page
  }) => {
    await page.emulateMedia({ reducedMotion });

    await openFilterSheet(page);

    await expect(page.getByTestId("sliding-panel")).toHaveCSS("animation-duration", expectedDuration);
  });
}
