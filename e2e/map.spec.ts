import { expect, test } from "@playwright/test";

import { createUser } from "./support/api";
import { disconnectApi, openApp } from "./support/app";
import { createGame, createRandomCoordinates, createTournament, joinGame } from "./support/items";
import { createMapStores, dragMap, findGamePin } from "./support/map";

/** About 3.4 km in Poland: off the screen at zoom 13, and reached by a drag of 290 px. */
const OFF_SCREEN_LNG = 0.05;

test("acceptance 1: a visitor pans to a game and opens it without signing in", async ({ page }) => {
  const game = await createGame(await createUser(), { pitchName: "Square des Tilleuls" });
  await openApp(page, "/", { stores: createMapStores({ lat: game.lat, lng: game.lng - OFF_SCREEN_LNG }) });
  await expect(page.getByRole("progressbar")).toBeHidden();

  await dragMap(page, { x: -250, y: 0 });
  await findGamePin(page, game.pitchName).click();
  await page.getByRole("button", { name: "Details" }).click();

  await expect(page).toHaveURL(`/game/${game.id}`);
  await expect(page.getByTestId("detail-content")).toContainText("Camille");
});

test("acceptance 3: taking the last seat fills the game, which the free-seats filter hides", async ({
  page
}) => {
  const game = await createGame(await createUser(), { pitchName: "Clos des Platanes" });
  await joinGame(await createUser("Karim"), game.id);
  await joinGame(await createUser("Odile"), game.id);
  await openApp(page, "/", { user: await createUser("Marius"), stores: createMapStores(game) });

  await findGamePin(page, game.pitchName).click();
  await page.getByRole("button", { name: "Join", exact: true }).click();
  await expect(page.getByTestId("summary").getByText("Full", { exact: true })).toBeVisible();
  await page.getByRole("checkbox", { name: "Free seats" }).click();

  await expect(findGamePin(page, game.pitchName)).toBeHidden();
  await expect(page.getByText(game.pitchName)).toBeHidden();
});

test("acceptance 9: tournaments only fits the map to the tournament pins", async ({ page }) => {
  // Latvia, where no other test announces a tournament.
  const center = { lat: 56.9, lng: 25.5 };
  const announcer = await createUser();
  await createTournament(announcer, { name: "Open du Nord", lat: center.lat + 0.2, lng: center.lng });
  await createTournament(announcer, { name: "Open de l’Est", lat: center.lat, lng: center.lng + 0.4 });
  await openApp(page, "/", { stores: createMapStores(center) });
  await expect(page.getByRole("heading", { name: "No games here yet" })).toBeVisible();

  await page.getByRole("checkbox", { name: "Tournaments" }).click();

  const pins = page.getByRole("button", { name: /^(Tournament:|Group of)/ });
  await expect(pins).toHaveCount(2);
  await expect(pins.first()).toBeInViewport({ ratio: 1 });
  await expect(pins.last()).toBeInViewport({ ratio: 1 });
});

test("acceptance 10: only the games within 5 km of a saved campsite are listed", async ({ page }) => {
  const campsite = createRandomCoordinates();
  const organizer = await createUser();
  await createGame(organizer, { pitchName: "Terrain du Lac", lat: campsite.lat + 0.036, lng: campsite.lng });
  await createGame(organizer, { pitchName: "Terrain du Col", lat: campsite.lat - 0.054, lng: campsite.lng });
  await openApp(page, "/", { stores: createMapStores(campsite, 11) });
  const results = page.getByTestId("results");
  await expect(results.getByText("Terrain du Col")).toBeAttached();

  await page.getByRole("region", { name: "Map" }).click({ delay: 800 });
  await page.getByRole("textbox", { name: "Name" }).fill("Campsite");
  await page.getByRole("button", { name: "Save", exact: true }).click();
  await page.getByRole("button", { name: "Filters" }).click();
  await page.getByRole("radio", { name: "5 km", exact: true }).click();
  await page.getByRole("button", { name: /^Show \d+ results?$/ }).click();

  await expect(page.getByText("Within 5 km of Campsite")).toBeVisible();
  await expect(results.getByText("Terrain du Lac")).toBeAttached();
  await expect(results.getByText("Terrain du Col")).not.toBeAttached();
});

test("a pin changes when someone else joins", async ({ page }) => {
  const game = await createGame(await createUser(), { pitchName: "Mail des Ormes" });
  const subscribed = page
    .waitForEvent("websocket", (socket) => socket.url().endsWith("/events"))
    .then((socket) => socket.waitForEvent("framereceived"));
  await openApp(page, "/", { stores: createMapStores(game) });
  await subscribed;
  await expect(findGamePin(page, game.pitchName)).toHaveText("3");

  await joinGame(await createUser("Karim"), game.id);

  await expect(findGamePin(page, game.pitchName)).toHaveText("2");
});

test("the last pins show after a reload with no connection", async ({ page }) => {
  const game = await createGame(await createUser(), { pitchName: "Allée des Pins" });
  await openApp(page, "/", { stores: createMapStores(game) });
  await page.waitForFunction((id) => localStorage.getItem("cochonnet.offlineCache")?.includes(id), game.id);

  await disconnectApi(page);
  await page.reload();

  await expect(page.getByText("Offline", { exact: true })).toBeVisible();
  await expect(findGamePin(page, game.pitchName)).toBeVisible();
});

test("the list expands, and opens a game that was below the fold", async ({ page }) => {
  const position = createRandomCoordinates();
  const organizer = await createUser();
  await createGame(organizer, { ...position, weekCount: 4 });
  await openApp(page, "/", { stores: createMapStores(position) });
  const fourthCard = page.getByTestId("results").getByRole("button").nth(3);

  await page.getByRole("button", { name: "Show the whole list" }).click();
  await expect(fourthCard).toBeInViewport();
  await fourthCard.click();

  await expect(page).toHaveURL(/\/game\//);
});
