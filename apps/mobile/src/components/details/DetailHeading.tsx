import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui";
import { createStyles, spacing } from "@/theme";

const MAX_LARGE_TITLE_LENGTH = 36;

interface DetailHeadingProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
}

/** `children` are the badges above the title. */
export function DetailHeading({ title, subtitle, children }: DetailHeadingProps) {
  const styles = useStyles();
  const variant = title.length > MAX_LARGE_TITLE_LENGTH ? "heading" : "title";
  return (
    <View>
      <View style={styles.badges}>{children}</View>
      <Text role="heading" aria-level={1} variant={variant} maxScale={1.5}>
        {title}
      </Text>
      {subtitle ? <Text color="textMuted">{subtitle}</Text> : null}
    </View>
  );
}

const useStyles = createStyles(() => ({
  badges: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, marginBottom: spacing.sm }
}));
