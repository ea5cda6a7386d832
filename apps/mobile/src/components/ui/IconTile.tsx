import { View } from "react-native";

import { createStyles, radius, tones, useTheme, type Tone } from "@/theme";

import { Icon, type IconName } from "./Icon";

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = "accent", size = 42 }: IconTileProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { background, foreground } = tones[tone];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: colors[background] }]}>
      <Icon name={icon} size={Math.round(size / 2)} color={foreground} />
    </View>
  );
}

const useStyles = createStyles(() => ({
  tile: { alignItems: "center", justifyContent: "center", borderRadius: radius.md }
}));
