import { useEffect } from "react";
import type { ViewProps } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from "react-native-reanimated";

import { PULSE } from "./parameters";

/** A view whose opacity rises and falls for as long as it is mounted. */
export function Pulse({ style, ...props }: ViewProps) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(PULSE.minOpacity, { duration: PULSE.durationMs }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View {...props} style={[style, pulseStyle]} />;
}
