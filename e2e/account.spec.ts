import { expect, test } from "@playwright/test";

import { createUser } from "./support/api";
import { openApp } from "./support/app";
import { createGame, joinGame } from "./support/items";

test("acceptance 12: deleting the account ends the session and cancels its games for the other players", async ({
  page,
  browser
}) => {
  const [organizer, player] = await Promise.all([createUser("Honoré"), createUser("Karim")]);
  const game = await createGame(organizer);
  await joinGame(player, game.id);
  await openApp(page, "/account", { user: organizer });

  await page.getByRole("button", { name: "Delete account" }).click();
  await page.getByRole("textbox", { name: "Type DELETE to confirm" }).fill("DELETE");
  await page.getByRole("button", { name: "Delete my account" }).click();
  await page.getByRole("button", { name: "Back to the map" }).click();
  await page.getByRole("tab", { name: "Account" }).click();
  const playerPage = await browser.newPage();
  await openApp(playerPage, `/game/${game.id}`, { user: player });

  await expect(page.getByText("You are not signed in")).toBeVisible();
  expect((await organizer.client.GET("/me")).response.status).toBe(401);
  await expect(playerPage.getByTestId("detail-content")).toContainText("This game was cancelled");
  await expect(playerPage.getByText("Honoré")).toHaveCount(0);
  await playerPage.close();
});

test("a new player signs in, chooses a name and stays signed in after a reload", async ({ page }) => {
  await openApp(page, "/account");

  await page.getByRole("button", { name: "Sign in" }).click();
  await page.getByRole("button", { name: "Continue as a new player" }).click();
  await page.getByRole("textbox", { name: "Display name" }).fill("  Zoé  ");
  await page.getByRole("button", { name: "Continue", exact: true }).click();
  await page.waitForURL("/account");
  await page.reload();

  await expect(page.getByRole("button", { name: "Zoé Signed in with Google" })).toBeVisible();
});

test("signing out revokes the session on the server", async ({ page }) => {
  const user = await createUser();
  await openApp(page, "/account", { user });

  await page.getByRole("button", { name: "Sign out" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();

  await expect(page.getByText("You are not signed in")).toBeVisible();
  expect((await user.client.GET("/me")).response.status).toBe(401);
});

test("the theme and the palette survive a reload", async ({ page }) => {
  await openApp(page, "/account");

  await page.getByRole("radio", { name: "Dark" }).click();
  await page.getByRole("radio", { name: "Lavender" }).click();
  await page.reload();

  await expect(page.getByRole("radio", { name: "Dark" })).toBeChecked();
  await expect(page.getByRole("radio", { name: "Lavender" })).toBeChecked();
});

test("the page has the stored theme before the app's JavaScript loads", async ({ page }) => {
  await page.route("**/*", (route) =>
    route.request().resourceType() === "script" ? route.abort() : route.continue()
  );

  await openApp(page, "/account", { stores: { settings: { theme: "dark" } } });

  await expect(page.locator("html")).toHaveCSS("background-color", "rgb(15, 23, 42)");
});

test("music starts off, and its slider works by keyboard", async ({ page }) => {
  await openApp(page, "/account");
  const slider = page.getByRole("slider", { name: "Music" });
  await expect(slider).toHaveAttribute("aria-valuetext", "Off");

  await slider.press("ArrowRight");

  await expect(slider).toHaveAttribute("aria-valuetext", "5%");
});

test("consent given in Ad choices changes the banner at once", async ({ page }) => {
  await openApp(page, "/account");
  await expect(page.getByRole("link", { name: /Treize/ })).toBeVisible();

  await page.getByRole("button", { name: "Ad choices" }).click();
  await page.getByRole("switch", { name: "Personalized ads" }).click();
  await page.getByRole("button", { name: "Back" }).click();

  await expect(page.getByRole("link", { name: /Boules forged in the Loire/ })).toBeVisible();
});

test("a crashed screen leads back to the map", async ({ page }) => {
  await page.route("**/auth/nonce", (route) =>
    route.fulfill({ contentType: "application/json", body: "null" })
  );
  await openApp(page, "/sign-in");

  // Under Metro, the error overlay would intercept a real click.
  await page.getByRole("button", { name: "Back to the map" }).dispatchEvent("click");

  await expect(page.getByRole("tab", { name: "Map", selected: true })).toBeAttached();
});

test("an unknown address leads back to the map", async ({ page }) => {
  await openApp(page, "/no/such/page");

  await page.getByRole("button", { name: "Back to the map" }).click();

  await expect(page.getByRole("tab", { name: "Map", selected: true })).toBeVisible();
});
