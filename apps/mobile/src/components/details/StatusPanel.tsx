import { View, type StyleProp, type ViewStyle } from "react-native";

import { Icon, Text, type IconName } from "@/components/ui";
import { createStyles, radius, spacing, tones, touchTarget, useTheme, type Tone } from "@/theme";

export interface StatusAppearance {
  label: string;
  icon: IconName;
  tone: Tone;
}

/** Replaces the main button when its action is done or impossible, and says why. */
export function StatusPanel({
  label,
  icon,
  tone,
  style
}: StatusAppearance & { style?: StyleProp<ViewStyle> }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { background, foreground } = tones[tone];
  return (
    <View accessible role="status" style={[styles.panel, { backgroundColor: colors[background] }, style]}>
      <Icon name={icon} color={foreground} />
      <Text variant="button" color={foreground} isCentered style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(() => ({
  panel: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minHeight: touchTarget.primary,
    padding: spacing.sm,
    borderRadius: radius.lg
  },
  label: { flexShrink: 1 }
}));
