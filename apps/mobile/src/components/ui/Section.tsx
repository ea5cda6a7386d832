import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { createStyles, spacing } from "@/theme";

import { Text } from "./Text";

export function SectionLabel({ children }: { children: string }) {
  const styles = useStyles();
  return (
    <Text role="heading" aria-level={2} variant="label" color="textMuted" style={styles.label}>
      {children}
    </Text>
  );
}

export function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <SectionLabel>{title}</SectionLabel>
      {children}
    </View>
  );
}

const useStyles = createStyles(() => ({
  section: { gap: spacing.sm },
  label: { textTransform: "uppercase", letterSpacing: 0.8 }
}));
