import Ionicons from "@expo/vector-icons/Ionicons";
import { View } from "react-native";

import { useTheme, type ColorName } from "@/theme";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around it carries the label. The box holds the layout while the font loads. */
export function Icon({ name, size = 22, color = "text" }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Ionicons name={name} size={size} color={colors[color]} style={{ lineHeight: size }} />
    </View>
  );
}
