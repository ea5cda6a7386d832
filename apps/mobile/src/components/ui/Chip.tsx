import { createStyles, floatingShadow, radius, spacing } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Set for a checkbox or radio chip; leave out for a chip that is a plain button. */
  isSelected?: boolean;
  role?: "checkbox" | "radio" | "button";
  icon?: IconName;
  trailingIcon?: IconName;
  isFloating?: boolean;
}

export function Chip({
  label,
  onPress,
  isSelected,
  role = isSelected === undefined ? "button" : "checkbox",
  icon,
  trailingIcon,
  isFloating
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? "background" : "text";
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === "button" ? undefined : isSelected}
      hitSlop={2}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected, isFloating && floatingShadow]}
    >
      {icon && <Icon name={icon} size={16} color={isSelected ? color : "accentText"} />}
      <Text variant="secondaryStrong" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    maxWidth: "100%",
    minHeight: 44,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill
  },
  selected: { backgroundColor: colors.text, borderColor: colors.text },
  label: { flexShrink: 1 }
}));
