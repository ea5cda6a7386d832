import { expect, test, type Page } from "@playwright/test";

import { createUser } from "../support/api";
import { openApp } from "../support/app";
import { createGame, createStartAt } from "../support/items";
import { listAgendaGames } from "./formSteps";

async function openOwnGame(page: Page) {
  const user = await createUser();
  const game = await createGame(user);
  await openApp(page, `/game/${game.id}`, { user });
  return user;
}

async function startEditingNotes(page: Page) {
  await openOwnGame(page);
  await page.getByRole("button", { name: "Edit" }).click();
  await page.getByRole("textbox", { name: "Notes" }).fill("By the fountain");
}

/** Unlike `page.goBack`, does not wait for a navigation that the page may cancel. */
async function pressBrowserBack(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await devTools.send("Page.getNavigationHistory");
  await devTools.send("Page.navigateToHistoryEntry", { entryId: entries[currentIndex - 1]?.id ?? 0 });
}

test("the organizer changes the time and the notes", async ({ page }) => {
  await startEditingNotes(page);
  await page.getByLabel("Time", { exact: true }).fill("19:30");

  await page.getByRole("button", { name: "Save changes" }).click();

  await expect(page.getByTestId("detail-content")).toBeVisible();
  await expect(page.getByTestId("detail-content")).toContainText(/19:30.*By the fountain/);
});

test("the X leaves a changed form only after Discard", async ({ page }) => {
  await startEditingNotes(page);

  await page.getByRole("button", { name: "Close" }).click();
  await page.getByRole("button", { name: "Discard" }).click();

  await expect(page.getByTestId("detail-content")).toBeVisible();
  await expect(page.getByText("By the fountain")).toBeHidden();
});

test("the browser's Back keeps a changed form after Keep editing", async ({ page }) => {
  await startEditingNotes(page);

  await pressBrowserBack(page);
  await page.getByRole("button", { name: "Keep editing" }).click();

  await expect(page.getByRole("textbox", { name: "Notes" })).toHaveValue("By the fountain");
  await page.getByRole("button", { name: "Save changes" }).click();
  await expect(page.getByTestId("detail-content").getByText("By the fountain")).toBeVisible();
});

test("Post again creates the same game a week later", async ({ page }) => {
  const user = await openOwnGame(page);
  await page.getByRole("button", { name: "More options" }).click();
  await page.getByRole("button", { name: "Post again" }).click();

  await page.getByRole("button", { name: "Post game" }).click();

  await expect
    .poll(async () =>
      (await listAgendaGames(user)).map(({ pitchName, startAt }) => [pitchName, new Date(startAt)])
    )
    .toEqual([1, 8].map((dayCount) => ["Place Sathonay", new Date(createStartAt(dayCount))]));
});
