import type { ViewStyle } from "react-native";

import { createTransition } from "./cssMotion";
import { exceedsDragThreshold, SLIDE } from "./parameters";
import { usePointerDrag } from "./usePointerDrag";

/** Web only. `dragStyle` moves a sheet down with the pointer, and back up after a short drag. */
export function useDismissDrag(onDismiss: () => void) {
  const { distance, onPointerDown } = usePointerDrag({
    axis: "clientY",
    onRelease: (finalDistance, velocity) => {
      if (exceedsDragThreshold(finalDistance, velocity)) onDismiss();
    }
  });
  const dragStyle: ViewStyle =
    distance === null
      ? createTransition("transform", SLIDE.enterDurationMs)
      : { transform: [{ translateY: Math.max(0, distance) }] };
  return { dragStyle, onPointerDown };
}
