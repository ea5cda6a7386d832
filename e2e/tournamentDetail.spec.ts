import { expect, test } from "@playwright/test";

import { createUser } from "./support/api";
import { openApp } from "./support/app";
import { findSampleTournamentPath, pressButton } from "./support/details";
import { createTournament } from "./support/items";

test("acceptance 8: a followed tournament is in the agenda until it is unfollowed", async ({ page }) => {
  const { id } = await createTournament(await createUser(), { name: "Coupe des platanes" });
  await openApp(page, `/tournament/${id}`, { user: await createUser("Odile") });

  await pressButton(page, "Follow");
  await expect(page.getByRole("button", { name: "Unfollow" })).toBeVisible();
  await pressButton(page, "Back");
  await page.getByRole("tab", { name: "Agenda" }).click();
  await page.getByRole("button", { name: /Coupe des platanes.*Following/ }).click();

  await pressButton(page, "Unfollow");
  await expect(page.getByRole("button", { name: "Follow", exact: true })).toBeVisible();
  await pressButton(page, "Back");
  await expect(page.getByText("Nothing planned yet")).toBeVisible();
});

test("a double click enlarges the full-screen poster", async ({ page }) => {
  await page.clock.install();
  await openApp(page, await findSampleTournamentPath(await createUser()));
  await pressButton(page, "View the poster full screen");
  const poster = page
    .getByRole("dialog")
    .getByRole("img", { name: /^Poster of/ })
    .last();
  await poster.waitFor();

  // The clock is paused, so that a slow machine cannot exceed the gesture's 500 ms between clicks.
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.getByRole("dialog").dblclick();
  await page.clock.resume();

  await expect.poll(async () => (await poster.boundingBox())?.width).toBe(390 * 2.5);
});
