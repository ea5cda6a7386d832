import type { Page } from "@playwright/test";

import type { en } from "../../apps/mobile/src/i18n/en";
import type { OpenAppOptions } from "../support/app";

export interface SceneContext {
  page: Page;
  /** The app's strings in the variant's language, for finding controls. */
  messages: typeof en;
  /** Opens the app with the variant's theme and palette. */
  open: (path: string, options?: OpenAppOptions) => Promise<void>;
}

/** One screen in one state. `show` resolves once that state is visible. */
export interface Scene {
  name: string;
  show: (context: SceneContext) => Promise<void>;
  /** Also captured in the four other palettes. */
  hasPaletteVariants?: boolean;
}
