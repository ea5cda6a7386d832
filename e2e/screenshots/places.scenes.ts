import { expect } from "@playwright/test";

import type { Scene, SceneContext } from "./scene";

const places = [
  { id: "home", label: "Home", address: "Croix-Rousse, Lyon", lat: 45.7745, lng: 4.8317 },
  { id: "club", label: "Club", address: "Boulodrome municipal, Marseille", lat: 43.2965, lng: 5.3698 },
  {
    id: "campsite",
    label: "Camping des Gorges de l’Aveyron",
    address: "Saint-Antonin-Noble-Val",
    lat: 44.15,
    lng: 1.75
  }
];

async function openSearch({ page, messages, open }: SceneContext, text: string): Promise<void> {
  await open("/places");
  await page.getByRole("button", { name: messages.places.add }).click();
  await page.getByRole("textbox").fill(text);
}

export const placesScenes: Scene[] = [
  {
    name: "places-empty",
    show: async ({ page, messages, open }) => {
      await open("/places");
      await page.getByText(messages.places.emptyTitle).waitFor();
    }
  },
  {
    name: "places-list",
    show: async ({ page, open }) => {
      await open("/places", { stores: { savedPlaces: { places } } });
      await expect(page.getByText(/10\skm/)).toHaveCount(places.length);
    }
  },
  {
    name: "places-edit",
    show: async ({ page, messages, open }) => {
      await open("/places", { stores: { savedPlaces: { places } } });
      await page.getByRole("button", { name: messages.places.edit.replace("{{label}}", "Home") }).click();
      await expect(page.getByText(messages.places.form.editTitle)).toBeInViewport();
    }
  },
  {
    name: "search-results",
    show: async (context) => {
      await openSearch(context, "valen");
      await context.page.getByText("Valenciennes").first().waitFor();
    }
  },
  {
    name: "search-no-result",
    show: async (context) => {
      await openSearch(context, "Xqzwk");
      await context.page.getByText(context.messages.search.noResultMessage).waitFor();
    }
  }
];
