import { expect, test } from "@playwright/test";

import { createUser } from "./support/api";
import { createGame } from "./support/items";

test("the first launch shows three cards, consent and location, and the next one opens on the map", async ({
  page
}) => {
  await page.goto("/");
  const nextButton = page.getByRole("button", { name: "Next" });

  await expect(page.getByRole("heading", { name: "Find a game, wherever you are" })).toBeVisible();
  await nextButton.click();
  await expect(page.getByRole("heading", { name: "Follow the club tournaments" })).toBeVisible();
  await nextButton.click();
  await expect(page.getByRole("heading", { name: "No game nearby? Post the first" })).toBeVisible();
  await nextButton.click();
  await page.getByRole("button", { name: "Decline" }).click();
  await page.getByRole("button", { name: "Not now" }).click();
  await expect(page.getByRole("tab", { name: "Map", selected: true })).toBeVisible();
  await page.reload();

  await expect(page.getByRole("tab", { name: "Map", selected: true })).toBeVisible();
});

test("the privacy policy opens from the consent window and returns to it", async ({ page }) => {
  await page.goto("/");
  await page.getByRole("button", { name: "Skip" }).click();

  await page.getByRole("button", { name: "Privacy policy" }).click();
  await page.getByRole("button", { name: "Back" }).click();

  await expect(page.getByRole("button", { name: "Decline" })).toBeVisible();
});

test("a shared link shows the game and then the map, with no welcome in the way", async ({ page }) => {
  const game = await createGame(await createUser(), { pitchName: "Clos Jouve" });

  await page.goto(`/game/${game.id}`);
  await expect(page.getByTestId("detail-content")).toContainText("Clos Jouve");
  await page.getByRole("button", { name: "Back" }).click();

  await expect(page.getByRole("tab", { name: "Map", selected: true })).toBeVisible();
});
