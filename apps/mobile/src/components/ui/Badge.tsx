import { View } from "react-native";

import { createStyles, radius, spacing, tones, useTheme, type Tone } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = "accent", icon }: BadgeProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { background, foreground } = tones[tone];
  const borderColor = tone === "neutral" ? colors.border : colors[background];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background], borderColor }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text variant="captionStrong" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(() => ({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    maxWidth: "100%",
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: radius.lg
  },
  label: { flexShrink: 1 }
}));
