import { View } from "react-native";

import { createStyles, radius, spacing } from "@/theme";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>(props: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.track}>
      {props.options.map((option) => {
        const isSelected = option.value === props.value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => props.onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text variant="bodyStrong" color={isSelected ? "text" : "textMuted"} isCentered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: 3,
    backgroundColor: colors.surfaceSecondary,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.lg - 2
  },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    minHeight: 44,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: "transparent",
    borderRadius: radius.md
  },
  selected: { backgroundColor: colors.surface, borderColor: colors.border }
}));
