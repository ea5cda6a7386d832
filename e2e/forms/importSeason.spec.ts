import { expect, test, type Page } from "@playwright/test";

import { createUser } from "../support/api";
import { openApp } from "../support/app";
import { createRandomCoordinates } from "../support/items";
import { createMapStores } from "../support/map";
import { createSeasonFile, pickFile, pickPitch } from "./formSteps";

async function checkFile(page: Page, file = createSeasonFile()) {
  await pickFile(page, "Choose a CSV or Excel file", file);
  await pickPitch(page, "Boulodrome du Canal");
  await page.getByRole("textbox", { name: "Organizer’s phone" }).fill("+33 6 39 98 12 34");
  await page.getByRole("button", { name: "Check the file" }).click();
}

test.beforeEach(async ({ page }) => {
  await openApp(page, "/announce-tournament", {
    user: await createUser(),
    stores: createMapStores(createRandomCoordinates(), 15)
  });
  await page.getByRole("button", { name: "A whole season to announce?" }).click();
});

test("a secretary previews a season and announces its valid rows", async ({ page }) => {
  await checkFile(page);
  await expect(page.getByText("Date: “31/06/2030” is not a valid date.")).toBeVisible();

  await page.getByRole("button", { name: "Announce 3 tournaments" }).click();
  await page.getByRole("button", { name: "See my agenda" }).click();

  await expect(page.getByRole("button").filter({ hasText: "Organizing" })).toContainText([
    "Concours de la fête",
    "Challenge du Canal",
    "Nocturne"
  ]);
});

test("importing the same file again has nothing to announce", async ({ page }) => {
  await checkFile(page);
  await page.getByRole("button", { name: "Announce 3 tournaments" }).click();
  await expect(page.getByText("3 tournaments announced")).toBeVisible();
  await page.reload();

  await checkFile(page);

  await expect(page.getByText("3 already announced")).toBeVisible();
  await expect(page.getByRole("button", { name: "Nothing to announce" })).toBeDisabled();
});

test("a file without the required columns is refused with their names", async ({ page }) => {
  const buffer = Buffer.from("Date,Time,Name\n12 June 2030,14:00,Summer Cup\n");

  await checkFile(page, { name: "season.csv", mimeType: "text/csv", buffer });

  await expect(page.getByText("These column titles are missing: Format, Entry fee.")).toBeInViewport();
});

test("the template downloads as a workbook", async ({ page }) => {
  const download = page
    .context()
    .waitForEvent("response", (response) => response.url().includes("/season-imports/template"));

  await page.getByRole("button", { name: "Download the template" }).click();

  expect((await download).headers()["content-disposition"]).toContain("cochonnet-en.xlsx");
});
