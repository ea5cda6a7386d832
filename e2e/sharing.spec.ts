import { text } from "node:stream/consumers";

import { expect, test } from "@playwright/test";

import { openApp } from "./support/app";
import { createGameWithPlayers, getSeatCount, pressButton } from "./support/details";
import { API_URL } from "./support/urls";

const GAME_FIELDS = { pitchName: "Clos Jouve", address: "Croix-Rousse, Lyon", notes: "Bring <b>water</b>" };

test.use({ permissions: ["clipboard-read", "clipboard-write"] });

test("acceptance 11: a shared link shows the same game on a device without the app", async ({
  page,
  browser
}) => {
  await openApp(page, (await createGameWithPlayers(["Karim"], GAME_FIELDS)).path);
  await pressButton(page, "Share");
  await page.getByRole("button", { name: "Copy link" }).click();
  await expect(page.getByText("Link copied")).toBeVisible();
  const recipientPage = await browser.newPage();

  await recipientPage.goto(await page.evaluate(() => navigator.clipboard.readText()));

  const detail = recipientPage.getByTestId("detail-content");
  await expect(detail.getByRole("heading", { name: "Clos Jouve" })).toBeVisible();
  await expect(detail).toContainText(
    /Tomorrow, 18:00.*Croix-Rousse, Lyon.*Camille.*Karim.*Bring <b>water<\/b>/
  );
  await expect(getSeatCount(recipientPage)).toHaveText("2/4");
  await expect(recipientPage.locator("#share-summary")).toHaveCount(0);
  await recipientPage.close();
});

test("the WhatsApp message says what, when and where", async ({ page }) => {
  const { path } = await createGameWithPlayers([], GAME_FIELDS);
  await page.context().route("https://wa.me/**", (route) => route.fulfill({ body: "" }));
  await openApp(page, path);
  await pressButton(page, "Share");
  const popup = page.waitForEvent("popup");

  await pressButton(page, "WhatsApp");

  const lines = new URL((await popup).url()).searchParams.get("text")?.split("\n");
  expect(lines).toEqual([
    "Pétanque game · Doubles",
    expect.stringMatching(/^\w+day.*, 18:00$/),
    "Clos Jouve, Croix-Rousse, Lyon",
    expect.stringContaining(path)
  ]);
});

test("Back leads from a shared link to the map", async ({ page }) => {
  await openApp(page, (await createGameWithPlayers([])).path);
  await expect(getSeatCount(page)).toBeVisible();

  await pressButton(page, "Back");

  await expect(page.getByRole("tab", { name: "Map", selected: true })).toBeVisible();
});

test("Add to calendar downloads the game as an iCalendar file", async ({ page }) => {
  await openApp(page, (await createGameWithPlayers([], GAME_FIELDS)).path);
  await pressButton(page, "More options");
  const download = page.waitForEvent("download");

  await pressButton(page, "Add to calendar");

  expect(await text(await (await download).createReadStream())).toContain("SUMMARY:Pétanque · Clos Jouve");
});

test.describe("with JavaScript off", () => {
  test.use({ javaScriptEnabled: false });

  test("acceptance 11: a shared link shows the game's details", async ({ page }) => {
    const { path } = await createGameWithPlayers(["Karim"], GAME_FIELDS);

    await page.goto(API_URL + path);

    await expect(page.getByRole("heading", { name: "Clos Jouve" })).toBeVisible();
    await expect(page.getByText("18:00")).toBeVisible();
    await expect(page.getByText("Croix-Rousse, Lyon")).toBeVisible();
    await expect(page.getByText("Karim")).toBeVisible();
    await expect(page.getByText("Bring <b>water</b>")).toBeVisible();
  });
});
