import { expect, test } from "@playwright/test";

import { createUser, readData } from "./support/api";
import { disconnectApi, openApp, reconnectApi } from "./support/app";
import { createGame, joinGame } from "./support/items";

async function createJoinedGame() {
  const [organizer, player] = await Promise.all([createUser("Karim"), createUser("Camille")]);
  const game = await createGame(organizer);
  await joinGame(player, game.id);
  return { organizer, player, game };
}

test("an open agenda marks a game that the organizer cancels", async ({ page }) => {
  const { organizer, player, game } = await createJoinedGame();
  await openApp(page, "/agenda", { user: player });
  await page.getByText("Joined").waitFor();

  await readData(
    organizer.client.POST("/games/{game_id}/cancel", { params: { path: { game_id: game.id } } })
  );

  await expect(page.getByText("The organizer cancelled it")).toBeVisible();
});

test("the agenda shows from the cache while the server is unreachable", async ({ page }) => {
  await openApp(page, "/agenda", { user: (await createJoinedGame()).player });
  await page.waitForFunction(() =>
    localStorage.getItem("cochonnet.offlineCache")?.includes("Place Sathonay")
  );

  await disconnectApi(page);
  await page.reload();

  await expect(page.getByText("Offline", { exact: true })).toBeVisible();
  await expect(page.getByText("Place Sathonay", { exact: true })).toBeVisible();
});

test("the agenda loads by itself when the server is back", async ({ page }) => {
  await disconnectApi(page);
  await openApp(page, "/agenda", { user: (await createJoinedGame()).player });
  await page.getByText("You are offline").waitFor();

  await reconnectApi(page);

  await expect(page.getByText("Place Sathonay", { exact: true })).toBeVisible();
});

test("a revoked session opens Sign-in", async ({ page }) => {
  const user = await createUser();
  await readData(user.client.DELETE("/auth/session"));

  await openApp(page, "/agenda", { user });

  await expect(page).toHaveURL(/\/sign-in$/);
});
