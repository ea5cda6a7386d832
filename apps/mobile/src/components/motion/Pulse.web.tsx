import { View, type ViewProps } from "react-native";

import { createStyles } from "@/theme";

import { isMotionReduced } from "./cssMotion";
import { PULSE } from "./parameters";

export function Pulse({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View {...props} style={[style, !isMotionReduced() && styles.pulse]} />;
}

const useStyles = createStyles(() => ({
  pulse: {
    animationKeyframes: { to: { opacity: PULSE.minOpacity } },
    animationDuration: `${PULSE.durationMs}ms`,
    animationDirection: "alternate",
    animationIterationCount: "infinite"
  }
}));
