import { test } from "@playwright/test";

import { scenes } from "./scenes";
import { showScene } from "./showScene";
import { variants } from "./variants";

for (const variant of variants) {
  test.describe(`@${variant.name}`, () => {
    test.use({ viewport: variant.viewport, locale: variant.locale });

    for (const scene of scenes.filter(
      ({ hasPaletteVariants }) => variant.palette === 1 || hasPaletteVariants
    )) {
      test(scene.name, async ({ page }) => {
        await showScene(page, scene, variant);
        await page.screenshot({
          path: `screenshots/${variant.name}/${scene.name}.png`,
          animations: "disabled"
        });
      });
    }
  });
}
