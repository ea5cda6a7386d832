import { useState } from "react";
import { useWindowDimensions } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const TOGGLED_SCALE = 2.5;
const MAX_SCALE = 5;
const DISMISS_DISTANCE = 120;

/** Limits `offset` so that a view of `length`, enlarged by `scale`, still covers the window. */
function clampOffset(offset: number, length: number, scale: number): number {
  "worklet";
  const maxOffset = (length * (scale - 1)) / 2;
  return Math.min(Math.max(offset, -maxOffset), maxOffset);
}

/** Pinch, pan and double tap for a full-window view. A vertical drag at scale 1 calls `onDismiss`. */
export function useZoomGesture(onDismiss: () => void) {
  const { width, height } = useWindowDimensions();
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function settleAt(targetScale: number, x: number, y: number): void {
    "worklet";
    scale.set(withTiming(targetScale));
    offsetX.set(withTiming(clampOffset(x, width, targetScale)));
    offsetY.set(withTiming(clampOffset(y, height, targetScale)));
    scheduleOnRN(setIsZoomed, targetScale > 1);
  }

  /** Zooms in on the window's point (`x`, `y`), or back out. */
  function toggleZoomAt(x: number, y: number): void {
    "worklet";
    const targetScale = scale.get() > 1 ? 1 : TOGGLED_SCALE;
    settleAt(targetScale, (width / 2 - x) * (targetScale - 1), (height / 2 - y) * (targetScale - 1));
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const ratio = Math.min(Math.max(scale.get() * scaleChange, 1), MAX_SCALE) / scale.get();
      // The point between the fingers stays in place.
      offsetX.set(offsetX.get() * ratio + (focalX - width / 2) * (1 - ratio));
      offsetY.set(offsetY.get() * ratio + (focalY - height / 2) * (1 - ratio));
      scale.set(scale.get() * ratio);
    })
    .onEnd(() => settleAt(scale.get(), offsetX.get(), offsetY.get()));

  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(offsetX.get() + changeX);
      offsetY.set(offsetY.get() + changeY);
    })
    .onEnd(({ translationY }) => {
      if (scale.get() === 1 && Math.abs(translationY) > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
      else settleAt(scale.get(), offsetX.get(), offsetY.get());
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => toggleZoomAt(x, y));

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }]
  }));

  return {
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)),
    zoomStyle,
    isZoomed,
    toggleZoom: () => toggleZoomAt(width / 2, height / 2)
  };
}
