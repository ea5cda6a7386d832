import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { MIN_SWIPE_DISTANCE } from "./parameters";
import type { SwipeAreaProps } from "./types";

/** Reports horizontal swipes, and leaves vertical scrolling to its children. */
export function SwipeArea({ onSwipe, style, children }: SwipeAreaProps) {
  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
    .onEnd(({ translationX }) => onSwipe(translationX < 0 ? "left" : "right"));
  return (
    <GestureDetector gesture={swipeGesture}>
      <View collapsable={false} style={style}>
        {children}
      </View>
    </GestureDetector>
  );
}
