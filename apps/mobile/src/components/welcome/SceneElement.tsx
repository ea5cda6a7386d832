import type { PropsWithChildren } from "react";
import { View } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";

import { createStyles } from "@/theme";

/** Scenes are laid out in a square of this side, then scaled to the screen. */
export const SCENE_SIZE = 340;
const STAGGER_MS = 90;

interface SceneElementProps extends PropsWithChildren {
  left: number;
  top: number;
  /** The element's turn in the entrance animation. Without it, the element is there from the start. */
  entranceIndex?: number;
}

export function SceneElement({ left, top, entranceIndex, children }: SceneElementProps) {
  const styles = useStyles();
  const entering = entranceIndex === undefined ? undefined : ZoomIn.delay(entranceIndex * STAGGER_MS);
  return (
    <View style={[styles.element, { left, top }]}>
      <Animated.View entering={entering}>{children}</Animated.View>
    </View>
  );
}

const useStyles = createStyles(() => ({ element: { position: "absolute" } }));
