import { useEffect } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withSpring, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { exceedsDragThreshold, MIN_DRAG_DISTANCE, SLIDE } from "./parameters";
import type { SlidingPanelProps } from "./types";

const SPRING = { duration: SLIDE.enterDurationMs, dampingRatio: 1 };

/** Slides in from the bottom of the window over a scrim, and follows a drag of its header. */
export function SlidingPanel(props: SlidingPanelProps) {
  const { isVisible, scrim, header, onDismiss, onExited, style, children } = props;
  const windowHeight = useWindowDimensions().height;
  const offset = useSharedValue(windowHeight);

  useEffect(() => {
    if (isVisible) {
      offset.set(withSpring(0, SPRING));
    } else {
      // Also called when a drag interrupts the exit: a sheet that is not visible could not be closed again.
      offset.set(withTiming(windowHeight, { duration: SLIDE.exitDurationMs }, () => scheduleOnRN(onExited)));
    }
  }, [isVisible, offset, onExited, windowHeight]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(MIN_DRAG_DISTANCE)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      offset.set(withSpring(0, SPRING));
      if (exceedsDragThreshold(event.translationY, event.velocityY)) scheduleOnRN(onDismiss);
    });
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / windowHeight }));

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>{scrim}</Animated.View>
      <Animated.View style={[style, panelStyle]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>{header}</View>
        </GestureDetector>
        {children}
      </Animated.View>
    </>
  );
}
