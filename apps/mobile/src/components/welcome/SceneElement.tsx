import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { PopIn } from "@/components/motion/PopIn";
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
  return (
    <View style={[styles.element, { left, top }]}>
      <PopIn isEnabled={entranceIndex !== undefined} delayMs={(entranceIndex ?? 0) * STAGGER_MS}>
        {children}
      </PopIn>
    </View>
  );
}

const useStyles = createStyles(() => ({ element: { position: "absolute" } }));
