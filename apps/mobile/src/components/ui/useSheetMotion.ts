import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useWindowDimensions } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import { useAnimatedStyle, useSharedValue, withSpring, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const SPRING = { duration: 300, dampingRatio: 1 };
const EXIT_DURATION_MS = 160;
const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 900;

export interface SheetLifecycle {
  isVisible: boolean;
  /** The user asks to close: scrim, drag, X, Escape or Android's back button. */
  onClose: () => void;
  /** The sheet has left the screen. */
  onClosed?: () => void;
}

/** Slides a sheet in and out, and keeps it mounted until the exit animation ends. */
export function useSheetMotion({ isVisible, onClose, onClosed }: SheetLifecycle) {
  const windowHeight = useWindowDimensions().height;
  const offset = useSharedValue(windowHeight);
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (isVisible) {
      offset.set(withSpring(0, SPRING));
    } else if (isMounted) {
      offset.set(
        withTiming(windowHeight, { duration: EXIT_DURATION_MS }, (isFinished) => {
          if (isFinished) scheduleOnRN(setIsMounted, false);
        })
      );
    }
  }, [isVisible, isMounted, offset, windowHeight]);

  const wasMounted = useRef(isMounted);
  const notifyClosed = useEffectEvent(() => onClosed?.());
  useEffect(() => {
    if (wasMounted.current && !isMounted) notifyClosed();
    wasMounted.current = isMounted;
  }, [isMounted]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      offset.set(withSpring(0, SPRING));
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) scheduleOnRN(onClose);
    });

  return {
    isMounted,
    dragGesture,
    panelStyle: useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] })),
    scrimStyle: useAnimatedStyle(() => ({ opacity: 1 - offset.get() / windowHeight }))
  };
}
