import { expect, test } from "@playwright/test";

import { createUser, readData } from "./support/api";
import { openApp } from "./support/app";
import { createGameWithPlayers, getSeatCount, pressButton } from "./support/details";

test("a user reports a game with a reason", async ({ page }) => {
  await openApp(page, (await createGameWithPlayers([])).path, { user: await createUser("Odile") });

  await pressButton(page, "More options");
  await pressButton(page, "Report this game");
  await page.getByRole("radio", { name: "Spam or advertising" }).click();
  await pressButton(page, "Send report");

  await expect(page.getByText("Thank you. A moderator will look into it.")).toBeVisible();
});

test("a player whom the organizer blocks loses their seat", async ({ page }) => {
  const { path, organizer } = await createGameWithPlayers(["Karim"]);
  await openApp(page, path, { user: organizer });

  await pressButton(page, "Karim");
  await pressButton(page, "Block Karim");
  await pressButton(page, "Block");

  await expect(getSeatCount(page)).toHaveText("1/4");
});

test("a blocked organizer's game is hidden until they are unblocked", async ({ page }) => {
  const { game, path } = await createGameWithPlayers([]);
  const user = await createUser("Odile");
  const listGames = async () =>
    (await readData(user.client.GET("/games", { params: { query: { bounds: game.geohash.slice(0, 5) } } })))
      .games;
  await openApp(page, path, { user });

  await pressButton(page, "More options");
  await pressButton(page, "Block Camille");
  await pressButton(page, "Block");
  await page.getByRole("tab", { name: "Account" }).click();
  expect(await listGames()).not.toContainEqual(expect.objectContaining({ id: game.id }));

  await page.getByRole("button", { name: "Blocked players" }).click();
  await pressButton(page, "Unblock");
  await expect(page.getByText("You have blocked nobody")).toBeVisible();
  expect(await listGames()).toContainEqual(expect.objectContaining({ id: game.id }));
});
