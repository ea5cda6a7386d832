import type { PropsWithChildren } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStyles, getTextScale, spacing, useIsWideLayout } from "@/theme";

import { SCENE_SIZE } from "./SceneElement";
import { StreetBackdrop } from "./StreetBackdrop";

const DEFAULT_TEXT_AREA_HEIGHT = 370;
const MIN_HEIGHT = 150;
const MAX_HEIGHT = 500;

interface WelcomeArtworkProps extends PropsWithChildren {
  /** The height to leave under the artwork for text and buttons, at the default text size. */
  textAreaHeight?: number;
}

/** A scene over the drawn town: the top of a phone's screen, or the left half of a wide one. */
export function WelcomeArtwork({ textAreaHeight = DEFAULT_TEXT_AREA_HEIGHT, children }: WelcomeArtworkProps) {
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const freeHeight = window.height - insets.bottom - textAreaHeight * getTextScale();
  const height = isWide ? window.height : Math.min(Math.max(freeHeight, insets.top + MIN_HEIGHT), MAX_HEIGHT);
  const width = isWide ? window.width / 2 : window.width;
  const paddingTop = insets.top + (isWide ? 0 : spacing.xxl);
  const scale = Math.min(width / SCENE_SIZE, (height - paddingTop) / SCENE_SIZE, isWide ? 1.3 : 1.05);
  return (
    <View aria-hidden style={{ width, height }}>
      <StreetBackdrop isFading={!isWide} />
      <View style={[styles.stage, { paddingTop }]}>
        <View style={[styles.scene, { transform: [{ scale }] }]}>{children}</View>
      </View>
    </View>
  );
}

const useStyles = createStyles(() => ({
  stage: { flex: 1, alignItems: "center", justifyContent: "center", overflow: "hidden" },
  scene: { width: SCENE_SIZE, height: SCENE_SIZE }
}));
