import { View } from "react-native";

import { Icon, Text, type IconName } from "@/components/ui";
import { createStyles, floatingShadow, radius, useTheme } from "@/theme";

const LARGE_PIN_SIZE = 64;

interface ScenePinProps {
  size: number;
  /** A number of free seats, or an icon. */
  content: number | IconName;
  isTournament?: boolean;
}

export function ScenePin({ size, content, isTournament = false }: ScenePinProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const foreground = isTournament ? "onTournament" : "onAccent";
  const backgroundColor = isTournament ? colors.tournament : colors.accent;
  return (
    <View style={[styles.pin, { width: size, height: size, backgroundColor }]}>
      {typeof content === "number" ? (
        <Text variant={size < LARGE_PIN_SIZE ? "heading" : "display"} color={foreground} maxScale={1}>
          {content}
        </Text>
      ) : (
        <Icon name={content} size={Math.round(size / 2)} color={foreground} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pin: {
    ...floatingShadow,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 4,
    borderColor: colors.white,
    borderRadius: radius.pill
  }
}));
