import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

import { opacity } from "@/theme";

export interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button by default, with the shared pressed and disabled looks. */
export function Touchable({ role = "button", disabled, style, ...props }: TouchableProps) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        pressed && { opacity: opacity.pressed },
        disabled && { opacity: opacity.disabled },
        style
      ]}
      {...props}
    />
  );
}
