import { View } from "react-native";

import { createStyles } from "@/theme";

import { MIN_SWIPE_DISTANCE } from "./parameters";
import type { SwipeAreaProps } from "./types";
import { usePointerDrag } from "./usePointerDrag";

export function SwipeArea({ onSwipe, style, children }: SwipeAreaProps) {
  const styles = useStyles();
  const { onPointerDown } = usePointerDrag({
    axis: "clientX",
    onRelease: (distance) => {
      if (Math.abs(distance) >= MIN_SWIPE_DISTANCE) onSwipe(distance < 0 ? "left" : "right");
    }
  });
  return (
    <View onPointerDown={onPointerDown} style={[styles.area, style]}>
      {children}
    </View>
  );
}

const useStyles = createStyles(() => ({ area: { touchAction: "pan-y pinch-zoom", userSelect: "none" } }));
