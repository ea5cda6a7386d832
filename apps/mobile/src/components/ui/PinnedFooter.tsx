import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStyles, layout, spacing } from "@/theme";

/** The actions at the bottom of a screen or sheet, clear of the home indicator. */
export function PinnedFooter({ children }: PropsWithChildren) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background
  },
  content: {
    alignSelf: "center",
    gap: spacing.sm,
    width: "100%",
    maxWidth: layout.contentMaxWidth,
    paddingHorizontal: layout.gutter
  }
}));
