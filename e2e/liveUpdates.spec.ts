import { expect, test, type Page } from "@playwright/test";

import { createUser } from "./support/api";
import { openApp } from "./support/app";
import { createGameWithPlayers, getSeatCount, pressButton } from "./support/details";
import { joinGame } from "./support/items";

async function openSubscribedGame(page: Page, gameId: string): Promise<void> {
  const subscription = page
    .waitForEvent("websocket", (socket) => socket.url().endsWith("/events"))
    .then((socket) => socket.waitForEvent("framesent", ({ payload }) => payload.includes(gameId)));
  await openApp(page, `/game/${gameId}`);
  await subscription;
}

test("a join in one browser changes the seats in another", async ({ page, browser }) => {
  const { game, path } = await createGameWithPlayers([]);
  await openSubscribedGame(page, game.id);
  const playerPage = await browser.newPage();
  await openApp(playerPage, path, { user: await createUser("Odile") });

  await pressButton(playerPage, "Join this game");

  await expect(getSeatCount(page)).toHaveText("2/4");
  await expect(page.getByText("Odile")).toBeVisible();
  await playerPage.close();
});

test("a cancellation shows with its reason in another browser", async ({ page, browser }) => {
  const { game, path, organizer } = await createGameWithPlayers([]);
  await openSubscribedGame(page, game.id);
  const organizerPage = await browser.newPage();
  await openApp(organizerPage, path, { user: organizer });

  await pressButton(organizerPage, "Cancel game");
  await organizerPage.getByRole("textbox", { name: "Reason (optional)" }).fill("Rain");
  await pressButton(organizerPage, "Yes, cancel it");

  await expect(page.getByText("This game was cancelled")).toBeVisible();
  await expect(page.getByText("“Rain”")).toBeVisible();
  await organizerPage.close();
});

test("a change made while the socket was down shows after it reconnects", async ({ page }) => {
  const { game, path } = await createGameWithPlayers([]);
  await page.routeWebSocket("**/events", (socket) => socket.close());
  await openApp(page, path);
  await expect(getSeatCount(page)).toHaveText("1/4");
  await joinGame(await createUser("Odile"), game.id);

  await page.routeWebSocket("**/events", (socket) => void socket.connectToServer());

  await expect(getSeatCount(page)).toHaveText("2/4");
});
