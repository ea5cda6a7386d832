export const PULSE = { durationMs: 800, minOpacity: 0.55 };
export const POP_IN_DURATION_MS = 600;
export const SLIDE = { enterDurationMs: 300, exitDurationMs: 160 };

/** In points. A shorter movement is a tap. */
export const MIN_DRAG_DISTANCE = 8;
export const MIN_SWIPE_DISTANCE = 30;

const THRESHOLD_DISTANCE = 96;
const THRESHOLD_VELOCITY = 900;

/** Whether a released drag moves a sheet to its next position. `velocity` is in points a second. */
export function exceedsDragThreshold(distance: number, velocity: number): boolean {
  "worklet";
  return distance > THRESHOLD_DISTANCE || velocity > THRESHOLD_VELOCITY;
}
