import { useState } from "react";
import { View } from "react-native";

import { createStyles } from "@/theme";

import { isMotionReduced } from "./cssMotion";
import { POP_IN_DURATION_MS } from "./parameters";
import type { PopInProps } from "./types";

export function PopIn({ isEnabled, delayMs = 0, style, children }: PopInProps) {
  const styles = useStyles();
  const [isAnimated] = useState(() => isEnabled && !isMotionReduced());
  return (
    <View style={[style, isAnimated && [styles.popIn, { animationDelay: `${delayMs}ms` }]]}>{children}</View>
  );
}

const useStyles = createStyles(() => ({
  popIn: {
    animationKeyframes: { from: { transform: "scale(0)" } },
    animationDuration: `${POP_IN_DURATION_MS}ms`,
    animationFillMode: "backwards",
    // Overshoots like the phone's spring.
    animationTimingFunction: "cubic-bezier(0.34, 1.56, 0.64, 1)"
  }
}));
