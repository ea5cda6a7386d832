import { expect, test } from "@playwright/test";

import { openApp } from "./support/app";

test("a place found despite a typo is saved and survives a restart", async ({ page }) => {
  await openApp(page, "/places");
  await page.getByRole("button", { name: "Add a place" }).click();
  await page.getByRole("textbox", { name: "Search for a place" }).fill("marseile");
  await page
    .getByRole("button", { name: /^Marseille/ })
    .first()
    .click();
  await page.getByRole("button", { name: "Club" }).click();
  await page.getByRole("button", { name: "Save" }).click();
  await page.getByText("Club saved").waitFor();

  await page.reload();

  await expect(page.getByRole("button", { name: /^Club Marseille/ })).toBeVisible();
});
