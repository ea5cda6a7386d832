import { expect, test } from "@playwright/test";

import { createUser } from "./support/api";
import { openApp } from "./support/app";
import { createGameWithPlayers, getSeatCount, pressButton } from "./support/details";

test("acceptance 2: a visitor taps Join, signs in and is in the player list", async ({ page }) => {
  const { path } = await createGameWithPlayers(["Karim"]);
  await openApp(page, path);
  await expect(getSeatCount(page)).toHaveText("2/4");

  await pressButton(page, "Join this game");
  await pressButton(page, "Continue as a new player");
  await page.getByRole("textbox", { name: "Display name" }).fill("Odile");
  await pressButton(page, "Continue");

  await expect(getSeatCount(page)).toHaveText("3/4");
  await expect(page.getByTestId("detail-content").getByText("Odile")).toBeVisible();
});

test("acceptance 4: exactly one of two simultaneous joins gets the last seat", async ({ page, browser }) => {
  const { path } = await createGameWithPlayers(["Karim", "Josette"]);
  const rivalPage = await browser.newPage();
  const pages = [page, rivalPage];
  await openApp(page, path, { user: await createUser("Odile") });
  await openApp(rivalPage, path, { user: await createUser("Paulo") });
  await Promise.all(pages.map((each) => each.getByRole("button", { name: "Join this game" }).waitFor()));
  // Holds both requests until both are sent, so that no live update changes the second button first.
  const bothRequestsSent = Promise.all(pages.map((each) => each.waitForRequest("**/join")));
  await Promise.all(
    pages.map((each) => each.route("**/join", (route) => bothRequestsSent.then(() => route.continue())))
  );
  const outcomes = pages.map((each) => each.getByText(/^(You’re in|Game just filled up\.)$/).textContent());

  await Promise.all(pages.map((each) => pressButton(each, "Join this game")));

  expect((await Promise.all(outcomes)).sort()).toEqual(["Game just filled up.", "You’re in"]);
  await expect(getSeatCount(page)).toHaveText("4/4");
  await expect(getSeatCount(rivalPage)).toHaveText("4/4");
  await rivalPage.close();
});

test("a player's guests take seats and leave with them", async ({ page }) => {
  const { path, players } = await createGameWithPlayers(["Karim"]);
  await openApp(page, path, { user: players[0] });

  await pressButton(page, "Bring guests");
  await pressButton(page, "Guests: one more");
  await pressButton(page, "Save");
  await expect(page.getByText("with Karim")).toHaveCount(2);
  await expect(getSeatCount(page)).toHaveText("4/4");

  await pressButton(page, "Leave");
  await pressButton(page, "Leave the game");
  await expect(getSeatCount(page)).toHaveText("1/4");
});

test("the first in line gets the seat that the organizer frees", async ({ page, browser }) => {
  const { path, organizer } = await createGameWithPlayers(["Karim"], { format: "singles", totalPlayers: 2 });
  await openApp(page, path, { user: await createUser("Odile") });
  await pressButton(page, "Join the waitlist");
  await expect(page.getByText("No. 1 in line")).toBeVisible();
  const organizerPage = await browser.newPage();
  await openApp(organizerPage, path, { user: organizer });

  await pressButton(organizerPage, "Karim");
  await pressButton(organizerPage, "Remove from the game");
  await pressButton(organizerPage, "Remove");

  await expect(page.getByText("You’re in")).toBeVisible();
  await organizerPage.close();
});
