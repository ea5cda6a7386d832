import { useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { createStyles } from "@/theme";

import { createTransition, dragAreaStyle, EASE_OUT, isMotionReduced } from "./cssMotion";
import { SLIDE } from "./parameters";
import type { SlidingPanelProps } from "./types";
import { useDismissDrag } from "./useDismissDrag";

const OFF_SCREEN = { transform: "translateY(100vh)" };
const TRANSPARENT = { opacity: 0 };

export function SlidingPanel(props: SlidingPanelProps) {
  const { isVisible, scrim, header, onDismiss, onExited, style, children } = props;
  const styles = useStyles();
  const { dragStyle, onPointerDown } = useDismissDrag(onDismiss);
  const isAnimated = !isMotionReduced();
  const exitTransition = createTransition("opacity, transform", SLIDE.exitDurationMs);

  useEffect(() => {
    if (isVisible) return;
    const timer = setTimeout(onExited, isAnimated ? SLIDE.exitDurationMs : 0);
    return () => clearTimeout(timer);
  }, [isVisible, isAnimated, onExited]);

  return (
    <>
      <View
        style={[
          StyleSheet.absoluteFill,
          isAnimated && styles.fadeIn,
          exitTransition,
          !isVisible && TRANSPARENT
        ]}
      >
        {scrim}
      </View>
      <View
        testID="sliding-panel"
        style={[style, isAnimated && styles.slideIn, isVisible ? dragStyle : [exitTransition, OFF_SCREEN]]}
      >
        <View onPointerDown={onPointerDown} style={dragAreaStyle}>
          {header}
        </View>
        {children}
      </View>
    </>
  );
}

const enterTiming = { animationDuration: `${SLIDE.enterDurationMs}ms`, animationTimingFunction: EASE_OUT };

const useStyles = createStyles(() => ({
  fadeIn: { ...enterTiming, animationKeyframes: { from: TRANSPARENT } },
  slideIn: { ...enterTiming, animationKeyframes: { from: OFF_SCREEN } }
}));
