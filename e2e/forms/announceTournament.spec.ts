import { expect, test, type Page } from "@playwright/test";

import { createUser, type Schemas } from "../support/api";
import { openApp } from "../support/app";
import { createTournament } from "../support/items";
import { createMapStores } from "../support/map";
import { API_URL } from "../support/urls";
import { createPosterFile, pickFile, pickPitch } from "./formSteps";

/** In the Morvan: France, for the currency and the phone number, and far from other tests' items. */
const FRENCH_PITCH = { lat: 47.21, lng: 4.09 };

async function fillForm(page: Page, entryFee: string) {
  await openApp(page, "/announce-tournament", {
    user: await createUser(),
    stores: createMapStores(FRENCH_PITCH, 15)
  });
  await page.getByRole("textbox", { name: "Name" }).fill("Coupe du Morvan");
  await pickPitch(page, "Boulodrome du lac");
  await page.getByRole("textbox", { name: "Entry fee" }).fill(entryFee);
  await page.getByRole("textbox", { name: "Organizer’s phone" }).fill("06.39.98.12.34");
}

function measureImage(page: Page, url: string) {
  return page.evaluate(async (src) => {
    const image = Object.assign(new Image(), { src });
    await image.decode();
    return [image.naturalWidth, image.naturalHeight];
  }, url);
}

test("a club announces a tournament with a poster, a French amount and a national phone number", async ({
  page
}) => {
  await fillForm(page, "7,50");
  await pickFile(page, "Add a poster", await createPosterFile(page, 2400, 3200));
  await expect(page.getByRole("img", { name: "Poster" })).toBeVisible();
  const response = page.waitForResponse(
    (each) => each.request().method() === "POST" && each.url().endsWith("/tournaments")
  );

  await page.getByRole("button", { name: "Announce tournament" }).click();

  await expect(page.getByTestId("detail-content")).toContainText(/Coupe du Morvan.*€7.50/);
  const tournament = (await (await response).json()) as Schemas["TournamentDetail"];
  expect(tournament.organizerPhone).toBe("+33639981234");
  expect(await measureImage(page, `${API_URL}${tournament.posterUrl}`)).toEqual([1200, 1600]);
});

test("a fee over the cap is refused beside its field, and the form keeps its text", async ({ page }) => {
  await fillForm(page, "501");

  await page.getByRole("button", { name: "Announce tournament" }).click();

  await expect(page.getByText("The entry fee is limited to €500")).toBeInViewport();
  await expect(page.getByRole("textbox", { name: "Name" })).toHaveValue("Coupe du Morvan");
});

test("a picture that the browser cannot decode is refused with the formats to use", async ({ page }) => {
  await openApp(page, "/announce-tournament");
  const heicHeader = Buffer.from("\0\0\0\x18ftypheic\0\0\0\0mif1heic", "latin1");

  await pickFile(page, "Add a poster", { name: "affiche.jpg", mimeType: "image/jpeg", buffer: heicHeader });

  await expect(page.getByText("Choose a JPEG or PNG")).toBeVisible();
});

test("the announcer renames a tournament and clears its description", async ({ page }) => {
  const user = await createUser();
  const tournament = await createTournament(user, { description: "Buvette sur place" });
  await openApp(page, `/tournament/${tournament.id}`, { user });
  await page.getByRole("button", { name: "Edit" }).click();
  await page.getByRole("textbox", { name: "Name" }).fill("Grand Prix de printemps");
  await page.getByRole("textbox", { name: "Description" }).clear();

  await page.getByRole("button", { name: "Save changes" }).click();

  await expect(page.getByRole("heading", { name: "Grand Prix de printemps" })).toBeVisible();
  await expect(page.getByText("Buvette sur place")).toBeHidden();
});
