import { useEffect, useState, type PropsWithChildren } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";

import { Text, Touchable } from "@/components/ui";
import { createStyles, getTextScale, spacing } from "@/theme";

const SPRING = { duration: 600, dampingRatio: 0.55 };
const MAX_FOUR_COLUMN_TEXT_SCALE = 1.2;

interface SeatTileProps extends PropsWithChildren {
  name: string;
  caption?: string | false;
  isMuted?: boolean;
  /** Springs into view when it mounts. */
  isNew?: boolean;
  /** Replaces `name` and `caption` for screen readers. */
  label?: string;
  onPress?: () => void;
}

/** `children` is the round picture above the name. */
export function SeatTile({ name, caption, isMuted, isNew, label, onPress, children }: SeatTileProps) {
  const styles = useStyles();
  const [initialScale] = useState(isNew ? 0.2 : 1);
  const scale = useSharedValue(initialScale);
  useEffect(() => {
    if (initialScale < 1) scale.set(withSpring(1, SPRING));
  }, [initialScale, scale]);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  const content = (
    <>
      <Animated.View style={[styles.picture, scaleStyle]}>{children}</Animated.View>
      <Text
        variant="captionStrong"
        color={isMuted ? "textMuted" : "text"}
        numberOfLines={2}
        isCentered
        style={styles.text}
      >
        {name}
      </Text>
      {caption ? (
        <Text variant="caption" color="textMuted" numberOfLines={2} isCentered style={styles.text}>
          {caption}
        </Text>
      ) : null}
    </>
  );
  if (!onPress) {
    return (
      <View accessible style={styles.tile}>
        {content}
      </View>
    );
  }
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.tile}>
      {content}
    </Touchable>
  );
}

const useStyles = createStyles(() => ({
  tile: {
    alignItems: "center",
    width: getTextScale() > MAX_FOUR_COLUMN_TEXT_SCALE ? "50%" : "25%",
    paddingHorizontal: 2
  },
  picture: { marginBottom: spacing.xs },
  text: { alignSelf: "stretch" }
}));
