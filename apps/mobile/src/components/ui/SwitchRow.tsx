import { View } from "react-native";

import { createStyles, radius, spacing, touchTarget } from "@/theme";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, because the platform's own control is smaller than a touch target. */
export function SwitchRow({ label, description, value, onChange }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.texts}>
        <Text variant="cardTitle">{label}</Text>
        {description ? (
          <Text variant="secondary" color="textMuted">
            {description}
          </Text>
        ) : null}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]}>
          {value && <Icon name="checkmark" size={16} color="accent" />}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, minHeight: touchTarget.secondary },
  texts: { flex: 1 },
  track: { width: 52, padding: spacing.xs, borderRadius: radius.pill, backgroundColor: colors.fullGame },
  trackOn: { alignItems: "flex-end", backgroundColor: colors.accent },
  thumb: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: colors.white
  },
  thumbOn: { backgroundColor: colors.onAccent }
}));
