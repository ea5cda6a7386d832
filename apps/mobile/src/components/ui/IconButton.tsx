import type { StyleProp, ViewStyle } from "react-native";

import { createStyles, floatingShadow, radius, touchTarget } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  /** Read by screen readers. */
  label: string;
  icon: IconName;
  onPress: () => void;
  /** `floating` is for a button over the map or a poster. */
  variant?: "outlined" | "floating" | "plain";
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  label,
  icon,
  onPress,
  variant = "outlined",
  isDisabled,
  style
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant !== "plain" && styles.outlined,
        variant === "floating" && floatingShadow,
        style
      ]}
    >
      <Icon name={icon} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: touchTarget.secondary,
    height: touchTarget.secondary,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill
  },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border }
}));
