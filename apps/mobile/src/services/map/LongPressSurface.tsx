import { type MouseEvent, type PointerEvent, type ReactElement, type ReactNode, useRef } from "react";

import type { Point } from "@/utilities/map/mercator";

const LONG_PRESS_DELAY_MS = 550;
const MOVE_TOLERANCE_PX = 8;
const SURFACE_STYLE = { position: "absolute", inset: 0, isolation: "isolate" } as const;

interface LongPressSurfaceProps {
  /** Receives the pointer's offset from the center of the surface. */
  onLongPress: (offset: Point) => void;
  children: ReactNode;
}

/** Web only. Browser maps have no long-press event, and iOS Safari never fires `contextmenu`. */
export function LongPressSurface({ onLongPress, children }: LongPressSurfaceProps): ReactElement {
  const pressRef = useRef<{ origin: Point; timer: ReturnType<typeof setTimeout> }>(null);

  function cancelPress(): void {
    clearTimeout(pressRef.current?.timer);
  }

  function startPress(event: PointerEvent): void {
    cancelPress();
    if (!event.isPrimary) return;
    const offset = measureOffset(event);
    pressRef.current = { origin: offset, timer: setTimeout(() => onLongPress(offset), LONG_PRESS_DELAY_MS) };
  }

  function trackPointer(event: PointerEvent): void {
    if (!pressRef.current) return;
    const { x, y } = measureOffset(event);
    const { origin } = pressRef.current;
    if (Math.hypot(x - origin.x, y - origin.y) > MOVE_TOLERANCE_PX) cancelPress();
  }

  function handleContextMenu(event: MouseEvent): void {
    event.preventDefault();
    cancelPress();
    onLongPress(measureOffset(event));
  }

  return (
    <div
      style={SURFACE_STYLE}
      onPointerDownCapture={startPress}
      onPointerMoveCapture={trackPointer}
      onPointerUpCapture={cancelPress}
      onPointerCancelCapture={cancelPress}
      onContextMenuCapture={handleContextMenu}
    >
      {children}
    </div>
  );
}

function measureOffset({ clientX, clientY, currentTarget }: MouseEvent): Point {
  const { left, top, width, height } = currentTarget.getBoundingClientRect();
  return { x: clientX - left - width / 2, y: clientY - top - height / 2 };
}
