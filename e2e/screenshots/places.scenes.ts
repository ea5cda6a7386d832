import type { Scene } from "./scene";

export const placesScenes: Scene[] = [
  {
    name: "places-empty",
    show: async ({ page, messages, open }) => {
      await open("/places");
      await page.getByRole("tab", { name: messages.common.tabs.places }).waitFor();
    }
  }
];
