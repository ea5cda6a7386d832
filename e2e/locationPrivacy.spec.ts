import { expect, type Page, test } from "@playwright/test";

import { createUser } from "./support/api";
import { openApp } from "./support/app";
import { createGame } from "./support/items";
import { dragMap } from "./support/map";

// Lithuania, apart from the other tests.
const POSITION = { latitude: 55.23817, longitude: 23.87193 };
const CAMPSITE = {
  id: "campsite",
  label: "Secret campsite",
  address: "Hidden lane",
  lat: 55.24739,
  lng: 23.88461
};
const PRIVATE_TEXT_PATTERN = /55\.2[345]|23\.8[78]|Secret|Hidden/;

interface Traffic {
  /** The URL, headers and body of each request, and each socket message. */
  texts: string[];
  cells: string[];
  authenticatedAreaUrls: string[];
}

function recordTraffic(page: Page): Traffic {
  const traffic: Traffic = { texts: [], cells: [], authenticatedAreaUrls: [] };
  page.on("request", (request) => {
    const { searchParams } = new URL(request.url());
    const cells = [...searchParams.getAll("bounds"), ...searchParams.getAll("geohash")].flatMap((value) =>
      value.split(",")
    );
    traffic.texts.push([request.url(), JSON.stringify(request.headers()), request.postData()].join(" "));
    traffic.cells.push(...cells);
    if (cells.length > 0 && request.headers().authorization)
      traffic.authenticatedAreaUrls.push(request.url());
  });
  page.on("websocket", (socket) =>
    socket.on("framesent", ({ payload }) => {
      traffic.texts.push(String(payload));
      traffic.cells.push(...((JSON.parse(String(payload)) as { cells?: string[] }).cells ?? []));
    })
  );
  return traffic;
}

test.use({ geolocation: POSITION, permissions: ["geolocation"] });

test("a full tour sends neither the position, nor a saved place, nor a fine geohash", async ({ page }) => {
  test.slow();
  const pitchName = `Pitch ${Date.now()}`;
  await createGame(await createUser(), { pitchName, lat: 55.228, lng: 23.86 });
  const traffic = recordTraffic(page);
  const stores = { savedPlaces: { places: [CAMPSITE] }, settings: { adConsent: "granted" } };
  await openApp(page, "/", { user: await createUser("Fanny"), stores });

  await test.step("browse the map and join a game", async () => {
    await page.getByRole("button", { name: "Show the whole list" }).click();
    await page.getByTestId("results").getByText(pitchName).click();
    await page.getByRole("button", { name: "Join this game" }).click();
    await page.getByRole("button", { name: "Back" }).click();
    await page.getByRole("button", { name: "Show the map" }).click();
    await dragMap(page, { x: -200, y: 100 });
    await page.getByRole("button", { name: "Show my position" }).click();
  });
  await test.step("filter by distance from the position, then from the saved place", async () => {
    await page.getByRole("button", { name: "Filters" }).click();
    await page.getByRole("radio", { name: "5 km", exact: true }).click();
    await page.getByRole("button", { name: /^Show \d+ results?$/ }).click();
    await page.getByRole("tab", { name: "Places" }).click();
    await page.getByText(/games? within 5/).click();
    await expect(page.getByText("Within 5 km of Secret campsite")).toBeVisible();
  });
  await test.step("search, read the agenda and open the post form", async () => {
    await page.getByRole("button", { name: "Town or pitch" }).click();
    await page.getByPlaceholder("Town or pitch").fill("Kaunas");
    await page
      .getByRole("button", { name: /^Kaunas/ })
      .first()
      .waitFor();
    await page.getByRole("button", { name: "Back" }).click();
    await page.getByRole("tab", { name: "Agenda" }).click();
    await page.getByRole("tab", { name: "Map" }).click();
    await page.getByRole("button", { name: "Post", exact: true }).click();
    await page.getByRole("button", { name: /Post a game/ }).click();
    await expect(page).toHaveURL("/post-game");
  });

  expect(traffic.texts.filter((text) => PRIVATE_TEXT_PATTERN.test(text))).toEqual([]);
  expect(Math.max(...traffic.cells.map((cell) => cell.length))).toBe(5);
  expect(traffic.authenticatedAreaUrls).toEqual([]);
});
