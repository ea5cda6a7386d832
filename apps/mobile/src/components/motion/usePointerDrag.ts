import { useState } from "react";
import type { PointerEvent as ViewPointerEvent } from "react-native";

import { MIN_DRAG_DISTANCE } from "./parameters";

/** A pointer that has rested this long before its release has no velocity. */
const VELOCITY_TIMEOUT_MS = 100;

interface PointerDragOptions {
  axis: "clientX" | "clientY";
  /** Both values are signed. `velocity` is in pixels a second. A cancelled drag does not call it. */
  onRelease: (distance: number, velocity: number) => void;
}

/**
 * Web only. Tracks a mouse, pen or touch drag along one axis; `distance` is null between drags.
 * The view that takes `onPointerDown` needs a `touchAction` that excludes the axis.
 */
export function usePointerDrag({ axis, onRelease }: PointerDragOptions) {
  const [distance, setDistance] = useState<number | null>(null);

  function onPointerDown({ nativeEvent: start, currentTarget }: ViewPointerEvent): void {
    if (!start.isPrimary || start.button !== 0 || !(currentTarget instanceof HTMLElement)) return;
    const element: HTMLElement = currentTarget;
    const listeners = new AbortController();
    let lastMove = { position: start[axis], time: performance.now(), velocity: 0 };
    let isDragging = false;

    function trackMove({ [axis]: position, timeStamp: time, pointerId }: PointerEvent): void {
      if (pointerId !== start.pointerId) return;
      const velocity = ((position - lastMove.position) / Math.max(time - lastMove.time, 1)) * 1000;
      lastMove = { position, time, velocity };
      isDragging ||= Math.abs(position - start[axis]) >= MIN_DRAG_DISTANCE;
      if (!isDragging || !element.isConnected) return;
      // The capture redirects the final click, which would otherwise press the button under the pointer.
      element.setPointerCapture(pointerId);
      setDistance(position - start[axis]);
    }

    function endDrag({ type, timeStamp, pointerId }: PointerEvent): void {
      if (pointerId !== start.pointerId) return;
      listeners.abort();
      setDistance(null);
      const velocity = timeStamp - lastMove.time < VELOCITY_TIMEOUT_MS ? lastMove.velocity : 0;
      if (isDragging && type === "pointerup") onRelease(lastMove.position - start[axis], velocity);
    }

    const { signal } = listeners;
    window.addEventListener("pointermove", trackMove, { signal });
    window.addEventListener("pointerup", endDrag, { signal });
    window.addEventListener("pointercancel", endDrag, { signal });
    window.addEventListener("dragstart", (event) => event.preventDefault(), { signal });
  }

  return { distance, onPointerDown };
}
