import { createContext } from "react";

import type { MarkerViewProps } from "./types";

export const CIRCLE_FILL_OPACITY = 0.08;
export const CIRCLE_STROKE_WIDTH = 2;

/** Native markers are bitmaps: content that loads asynchronously calls this to be captured again. */
export const MarkerRedrawContext = createContext<(() => void) | undefined>(undefined);

export function areMarkerPropsEqual(previous: MarkerViewProps, next: MarkerViewProps): boolean {
  return (
    previous.onPress === next.onPress &&
    previous.marker.contentKey === next.marker.contentKey &&
    previous.marker.label === next.marker.label &&
    previous.marker.zIndex === next.marker.zIndex &&
    previous.marker.coordinates.lat === next.marker.coordinates.lat &&
    previous.marker.coordinates.lng === next.marker.coordinates.lng
  );
}
