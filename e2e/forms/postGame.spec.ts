import { expect, test } from "@playwright/test";

import { createUser } from "../support/api";
import { openApp } from "../support/app";
import { createRandomCoordinates, createStartAt } from "../support/items";
import { createMapStores } from "../support/map";
import { getDateIn, listAgendaGames, pickPitch } from "./formSteps";

test("acceptance 5: a doubles game posted for tomorrow at 18:00 is on the map and in the agenda", async ({
  page
}) => {
  await openApp(page, "/", {
    user: await createUser(),
    stores: createMapStores(createRandomCoordinates(), 15)
  });
  await page.getByRole("button", { name: "Post", exact: true }).click();
  await page.getByRole("button", { name: "Post a game" }).click();

  await pickPitch(page, "Clos du Canal");
  await page.getByLabel("Date", { exact: true }).fill(getDateIn(1));
  await page.getByLabel("Time", { exact: true }).fill("18:00");
  await page.getByRole("radio", { name: "Doubles" }).click();
  await page.getByRole("button", { name: "Post game" }).click();

  await expect(page.getByTestId("detail-content")).toContainText("1/4");
  await page.getByRole("button", { name: "Back" }).click();
  await expect(
    page.getByRole("button", { name: /^Game at Clos du Canal, Tomorrow.*18:00, 3 seats free/ })
  ).toBeVisible();
  await page.getByRole("tab", { name: "Agenda" }).click();
  await expect(page.getByRole("button").filter({ hasText: "Organizing" })).toContainText(
    /18:00.*Clos du Canal.*1\/4/
  );
});

test("acceptance 6: a start 5 minutes from now is blocked with a message about the start time", async ({
  page
}) => {
  const user = await createUser();
  await page.clock.setFixedTime(`${getDateIn(1)}T10:00:00Z`);
  await openApp(page, "/post-game", { user, stores: createMapStores(createRandomCoordinates(), 15) });
  await pickPitch(page, "Clos du Canal");
  const inFiveMinutes = await page.evaluate(() =>
    new Date(Date.now() + 5 * 60_000).toTimeString().slice(0, 5)
  );

  await page.getByLabel("Date", { exact: true }).fill(getDateIn(1));
  await page.getByLabel("Time", { exact: true }).fill(inFiveMinutes);
  await page.getByRole("button", { name: "Post game" }).click();

  await expect(page.getByText("The start time must be at least 15 minutes from now.")).toBeInViewport();
  expect(await listAgendaGames(user)).toEqual([]);
});

test("a visitor fills the form, signs in and finds the game posted", async ({ page }) => {
  await openApp(page, "/post-game", { stores: createMapStores(createRandomCoordinates(), 15) });
  await pickPitch(page, "Clos du Canal");
  await page.getByRole("textbox", { name: "Notes" }).fill("Spare boules for beginners");

  await page.getByRole("button", { name: "Post game" }).click();
  await page.getByRole("button", { name: "Continue as a new player" }).click();
  await page.getByRole("textbox", { name: "Display name" }).fill("Honorine");
  await page.getByRole("button", { name: "Continue", exact: true }).click();

  await expect(page.getByTestId("detail-content")).toContainText(/Honorine.*Spare boules for beginners/);
});

test("a weekly game with guests becomes separate games at the same local time", async ({ page }) => {
  const user = await createUser();
  await openApp(page, "/post-game", { user, stores: createMapStores(createRandomCoordinates(), 15) });
  await pickPitch(page, "Clos du Canal");
  await page.getByRole("button", { name: "Guests: one more" }).click({ clickCount: 2 });
  await page.getByRole("switch", { name: "Repeat every week" }).click();

  await page.getByRole("button", { name: "Post 4 games" }).click();

  await expect(page.getByTestId("detail-content")).toContainText("3/4");
  const games = await listAgendaGames(user);
  expect(games.map(({ startAt, takenSeats }) => [new Date(startAt), takenSeats])).toEqual(
    [1, 8, 15, 22].map((dayCount) => [new Date(createStartAt(dayCount)), 3])
  );
});

test("a device in Paris posts a game in Bangkok at the pitch's local time", async ({ page }) => {
  const user = await createUser();
  await openApp(page, "/post-game", { user });
  await page.getByRole("button", { name: "Choose the pitch" }).click();
  await page.getByRole("button", { name: "Town, pitch or address" }).click();
  await page.getByLabel("Search for a place").getByRole("textbox").fill("Bangkok");
  await page
    .getByRole("button", { name: /^Bangkok/ })
    .first()
    .click();
  await page.getByRole("textbox", { name: "Pitch name" }).fill("Sanam Luang");
  await page.getByRole("button", { name: "Use this pitch" }).click();
  await page.getByLabel("Date", { exact: true }).fill(getDateIn(30));

  await page.getByRole("button", { name: "Post game" }).click();

  await expect(page.getByTestId("detail-content")).toContainText("18:00");
  const games = await listAgendaGames(user);
  expect(games.map(({ startAt }) => new Date(startAt))).toEqual([new Date(`${getDateIn(30)}T11:00:00Z`)]);
});
