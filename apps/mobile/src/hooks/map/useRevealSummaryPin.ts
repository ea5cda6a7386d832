import { useEffect, useEffectEvent } from "react";

import { measureOffset, offsetCenter } from "@/utilities/map/viewport";

import type { MapScreenModel } from "./useMapScreen";

const SELECTED_PIN_RADIUS = 48;

/** Pans just enough to keep the summarized item's pin above the `coveredHeight` pixels at the map's bottom. */
export function useRevealSummaryPin({ controller, selection }: MapScreenModel, coveredHeight: number): void {
  const { viewport, moveCamera } = controller;
  const pin = selection.summaryItem?.pin;

  const revealPin = useEffectEvent(() => {
    if (!viewport || !pin) return;
    const { camera, size } = viewport;
    const overlap = measureOffset(camera, pin).y + SELECTED_PIN_RADIUS + coveredHeight - size.height / 2;
    if (overlap > 1) moveCamera({ ...camera, center: offsetCenter(camera, { x: 0, y: overlap }) });
  });

  useEffect(() => revealPin(), [pin?.id, coveredHeight]);
}
