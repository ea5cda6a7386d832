import type { PropsWithChildren } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { createStyles, radius, spacing } from "@/theme";

import { Touchable } from "./Touchable";

interface CardProps extends PropsWithChildren {
  /** Makes the whole card a button, which must then contain no other control. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, style }: CardProps) {
  const styles = useStyles();
  if (!onPress) return <View style={[styles.card, style]}>{children}</View>;
  return (
    <Touchable onPress={() => onPress()} style={[styles.card, style]}>
      {children}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.md,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.lg
  }
}));
