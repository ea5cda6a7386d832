import type { Locator } from "@playwright/test";

interface Offset {
  x?: number;
  y?: number;
}

const STEP_COUNT = 10;

async function findCenter(target: Locator): Promise<Required<Offset>> {
  // The trial waits until the target has stopped moving.
  await target.hover({ trial: true });
  const box = await target.boundingBox();
  if (!box) throw new Error(`${target} has no bounding box`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

export async function dragWithMouse(target: Locator, { x = 0, y = 0 }: Offset): Promise<void> {
  const { mouse } = target.page();
  const start = await findCenter(target);
  await mouse.move(start.x, start.y);
  await mouse.down();
  await mouse.move(start.x + x, start.y + y, { steps: STEP_COUNT });
  await mouse.up();
}

/** Sends real touch input, which the browser may turn into a scroll. Playwright's own API only taps. */
export async function dragWithTouch(target: Locator, { x = 0, y = 0 }: Offset): Promise<void> {
  const session = await target.page().context().newCDPSession(target.page());
  const start = await findCenter(target);
  await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [start] });
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    const point = { x: start.x + (x * step) / STEP_COUNT, y: start.y + (y * step) / STEP_COUNT };
    await session.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: [point] });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}
