import { View } from "react-native";

import { createStyles, spacing } from "@/theme";

import { Chip } from "./Chip";

interface ChipGroupProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  values: readonly Value[];
  getLabel: (value: Value) => string;
  /** One value makes the chips radio buttons, and an array makes them checkboxes. */
  selection: Value | Value[] | null;
  onPress: (value: Value) => void;
}

export function ChipGroup<Value extends string | number | null>(props: ChipGroupProps<Value>) {
  const { selection } = props;
  const styles = useStyles();
  const isMultiple = Array.isArray(selection);
  return (
    <View role={isMultiple ? "group" : "radiogroup"} aria-label={props.label} style={styles.group}>
      {props.values.map((value) => (
        <Chip
          key={String(value)}
          role={isMultiple ? "checkbox" : "radio"}
          label={props.getLabel(value)}
          isSelected={isMultiple ? selection.includes(value) : selection === value}
          onPress={() => props.onPress(value)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(() => ({
  group: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm }
}));
