import { useEffect, useState } from "react";
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withSpring } from "react-native-reanimated";

import { POP_IN_DURATION_MS } from "./parameters";
import type { PopInProps } from "./types";

const SPRING = { duration: POP_IN_DURATION_MS, dampingRatio: 0.55 };

/** Scales its children up with a spring when it mounts. */
export function PopIn({ isEnabled, delayMs = 0, style, children }: PopInProps) {
  const [isAnimated] = useState(isEnabled);
  const scale = useSharedValue(isAnimated ? 0 : 1);
  useEffect(() => {
    if (isAnimated) scale.set(withDelay(delayMs, withSpring(1, SPRING)));
  }, [isAnimated, delayMs, scale]);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={[style, scaleStyle]}>{children}</Animated.View>;
}
