import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { PopIn } from "@/components/motion/PopIn";
import { Text, Touchable } from "@/components/ui";
import { createStyles, getTextScale, spacing } from "@/theme";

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
export function SeatTile({ name, caption, isMuted, isNew = false, label, onPress, children }: SeatTileProps) {
  const styles = useStyles();
  const content = (
    <>
      <PopIn isEnabled={isNew} style={styles.picture}>
        {children}
      </PopIn>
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
