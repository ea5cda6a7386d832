import type { Page } from "@playwright/test";

import { en } from "../../apps/mobile/src/i18n/en";
import { fr } from "../../apps/mobile/src/i18n/fr";
import { openApp } from "../support/app";
import type { Scene } from "./scene";
import type { Variant } from "./variants";

const DEFAULT_FONT_SIZE = 16;

/** Runs in the page. react-native-web gives a modal its dialog role once its opening animation has ended. */
function isPageSettled(): boolean {
  const isModalOpening = document.querySelector("[aria-modal]") && !document.querySelector("[role=dialog]");
  const isAnimating = document
    .getAnimations()
    .some(({ playState, effect }) => playState === "running" && effect?.getTiming().iterations !== Infinity);
  const areImagesLoaded = [...document.images].every((image) => image.complete || !image.checkVisibility());
  return document.fonts.status === "loaded" && areImagesLoaded && !isModalOpening && !isAnimating;
}

export async function showScene(page: Page, scene: Scene, variant: Variant): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Page.setFontSizes", {
    fontSizes: { standard: DEFAULT_FONT_SIZE * variant.textScale }
  });
  await page.emulateMedia({ colorScheme: variant.colorScheme, reducedMotion: "reduce" });
  await scene.show({
    page,
    messages: variant.locale === "fr-FR" ? fr : en,
    open: (path, { user, stores } = {}) =>
      openApp(page, path, {
        user,
        stores: { ...stores, settings: { palette: variant.palette, ...stores?.settings } }
      })
  });
  await page.waitForFunction(isPageSettled);
}
