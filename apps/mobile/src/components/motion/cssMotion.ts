import type { ViewStyle } from "react-native";

export const EASE_OUT = "cubic-bezier(0.2, 0.9, 0.3, 1)";

/** Keeps the browser from scrolling or selecting text during a drag. */
export const dragAreaStyle: ViewStyle = { touchAction: "none", userSelect: "none" };

/** Web only. */
export function isMotionReduced(): boolean {
  return matchMedia("(prefers-reduced-motion: reduce)").matches;
}

/** Web only. The transition is immediate when the user prefers reduced motion. */
export function createTransition(property: string, durationMs: number): ViewStyle {
  return {
    transitionProperty: property,
    transitionDuration: `${isMotionReduced() ? 0 : durationMs}ms`,
    transitionTimingFunction: EASE_OUT
  };
}
