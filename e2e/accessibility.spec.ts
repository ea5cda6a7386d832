import AxeBuilder from "@axe-core/playwright";
import { expect, test } from "@playwright/test";

import { scenes } from "./screenshots/scenes";
import { showScene } from "./screenshots/showScene";
import { defaultVariant } from "./screenshots/variants";

const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

for (const scene of scenes) {
  test(`${scene.name} has no axe violation`, async ({ page }) => {
    await showScene(page, scene, defaultVariant);

    const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze();

    expect(violations.map(({ id, nodes }) => ({ id, elements: nodes.map(({ html }) => html) }))).toEqual([]);
  });
}
