import type { Page } from "@playwright/test";

import { disconnectApi } from "../support/app";
import { waitForMapTiles } from "../support/map";
import type { Scene, SceneContext } from "./scene";

const HOME = { id: "home", label: "Home", address: "Lyon, France", lat: 45.7635, lng: 4.8365 };
const AT_HOME = { savedPlaces: { places: [HOME], selectedPlaceId: HOME.id } };
const EMPTY_AREA = { map: { lastCamera: { center: { lat: 58.38, lng: 26.72 }, zoom: 13 } } };
const FRANCE = { map: { lastCamera: { center: { lat: 47.4, lng: 2.6 }, zoom: 5 } } };

function isGamesQuery(url: URL): boolean {
  return url.pathname === "/games";
}

function findPins(page: Page, labelTemplate: string) {
  const [labelPrefix = ""] = labelTemplate.split("{{");
  // Playwright turns the no-break spaces of a name into plain ones, but not those of a pattern.
  return page.getByRole("button", { name: new RegExp(`^${labelPrefix.replace(/\s/g, " ")}`) });
}

async function openMap(
  { page, open }: SceneContext,
  stores: Record<string, object> = AT_HOME
): Promise<void> {
  await open("/", { stores });
  await waitForMapTiles(page);
  await page.getByRole("progressbar").waitFor({ state: "hidden" });
}

async function selectPin(context: SceneContext, labelTemplate: string): Promise<void> {
  await findPins(context.page, labelTemplate).first().dispatchEvent("click");
  await context.page.getByTestId("summary").waitFor();
}

async function openSheet(context: SceneContext, buttonName: string): Promise<void> {
  await context.page.getByRole("button", { name: buttonName, exact: true }).click();
  await context.page.getByRole("dialog").waitFor();
}

export const mapScenes: Scene[] = [
  { name: "map", hasPaletteVariants: true, show: (context) => openMap(context) },
  {
    name: "map-game-summary",
    show: async (context) => {
      await openMap(context);
      await selectPin(context, context.messages.map.marker.game_other);
    }
  },
  {
    name: "map-tournament-summary",
    show: async (context) => {
      await openMap(context, { ...AT_HOME, filters: { kind: "tournaments" } });
      await selectPin(context, context.messages.map.marker.tournament);
    }
  },
  { name: "map-country", show: (context) => openMap(context, FRANCE) },
  {
    name: "map-distance",
    show: (context) => openMap(context, { ...AT_HOME, filters: { maxDistanceKm: 2 } })
  },
  { name: "map-empty", show: (context) => openMap(context, EMPTY_AREA) },
  {
    name: "map-loading",
    show: async ({ page, open }) => {
      await page.route(isGamesQuery, () => {});
      await open("/", { stores: AT_HOME });
      await waitForMapTiles(page);
    }
  },
  {
    name: "map-error",
    show: async (context) => {
      await context.page.route(isGamesQuery, (route) =>
        route.fulfill({ status: 500, json: {}, headers: { "Access-Control-Allow-Origin": "*" } })
      );
      await openMap(context);
    }
  },
  {
    name: "map-offline",
    show: async (context) => {
      await openMap(context);
      await disconnectApi(context.page);
      await context.page.getByRole("checkbox", { name: context.messages.filters.freeSeats.chip }).click();
      await context.page.getByText(context.messages.common.offline.message).waitFor();
    }
  },
  {
    name: "map-filters",
    show: async (context) => {
      await openMap(context);
      await openSheet(context, context.messages.filters.title);
      await context.page.getByRole("radio", { name: context.messages.filters.date.custom }).click();
      await context.page.getByRole("radio", { name: "5 km", exact: true }).click();
    }
  },
  {
    name: "map-location-denied",
    show: async (context) => {
      await openMap(context);
      await openSheet(context, context.messages.map.locate);
    }
  },
  {
    name: "map-post-chooser",
    show: async (context) => {
      await openMap(context);
      await openSheet(context, context.messages.map.post.button);
    }
  }
];
