import { View } from "react-native";

import { createStyles, radius, tones, useTheme, type Tone } from "@/theme";

import { Boule } from "./Boule";
import { Icon, type IconName } from "./Icon";

interface IllustrationProps {
  icon: IconName;
  tone?: Tone;
}

/** Two boules and the jack in front of a disc that shows `icon`. */
export function Illustration({ icon, tone = "accent" }: IllustrationProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { background, foreground } = tones[tone];
  return (
    <View aria-hidden style={styles.scene}>
      <View style={[styles.disc, { backgroundColor: colors[background] }]}>
        <Icon name={icon} size={52} color={foreground} />
      </View>
      <View style={styles.ground} />
      <View style={styles.largeBoule}>
        <Boule size={58} />
      </View>
      <View style={styles.smallBoule}>
        <Boule size={40} />
      </View>
      <View style={styles.jack} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scene: { width: 184, height: 148, alignItems: "center" },
  disc: { width: 128, height: 128, alignItems: "center", paddingTop: 32, borderRadius: radius.pill },
  ground: {
    position: "absolute",
    bottom: 0,
    width: 184,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.skeleton
  },
  largeBoule: { position: "absolute", left: 12, bottom: 3 },
  smallBoule: { position: "absolute", right: 16, bottom: 3 },
  jack: {
    position: "absolute",
    left: 92,
    bottom: 3,
    width: 15,
    height: 15,
    borderRadius: radius.pill,
    backgroundColor: colors.accent
  }
}));
