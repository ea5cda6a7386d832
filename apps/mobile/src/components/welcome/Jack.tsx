import { View } from "react-native";

import { radius, useTheme } from "@/theme";

export function Jack({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <View style={{ width: size, height: size, borderRadius: radius.pill, backgroundColor: colors.accent }} />
  );
}
