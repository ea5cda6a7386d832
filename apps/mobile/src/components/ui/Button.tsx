import { ActivityIndicator, type StyleProp, type ViewStyle } from "react-native";

import { createStyles, radius, spacing, touchTarget, useTheme, type ColorName } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type ButtonVariant = "primary" | "secondary" | "danger" | "plain";

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const labelColors: Record<ButtonVariant, ColorName> = {
  primary: "onAccent",
  secondary: "text",
  danger: "onDanger",
  plain: "accentText"
};

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isLoading,
  isDisabled,
  style
}: ButtonProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const color = labelColors[variant];
  const isFilled = variant === "primary" || variant === "danger";
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={isLoading ? undefined : () => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} size={isFilled ? 22 : 20} color={color} />}
      <Text variant={isFilled ? "button" : "bodyStrong"} color={color} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minHeight: touchTarget.secondary,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.lg
  },
  primary: { minHeight: touchTarget.primary, backgroundColor: colors.accent },
  danger: { minHeight: touchTarget.primary, backgroundColor: colors.danger },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  plain: { paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 }
}));
