import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Boule, Text } from "@/components/ui";
import { createStyles, floatingShadow, radius, spacing } from "@/theme";
import { palettes } from "@/theme/palettes";

import { SceneElement } from "./SceneElement";
import { ScenePin } from "./ScenePin";

const terracotta = palettes[4].light;

export function TournamentScene() {
  const { t } = useTranslation("welcome");
  const styles = useStyles();
  return (
    <>
      <SceneElement left={62} top={34} entranceIndex={0}>
        <View style={styles.frame}>
          <View style={styles.poster}>
            <View style={styles.sun} />
            <View style={styles.ground} />
            <Text variant="title" color="white" maxScale={1}>
              {t("poster.title")}
            </Text>
            <Text variant="captionStrong" color="white" maxScale={1}>
              {t("poster.subtitle")}
            </Text>
            <SceneElement left={24} top={150}>
              <Boule size={84} />
            </SceneElement>
            <SceneElement left={124} top={178}>
              <Boule size={58} />
            </SceneElement>
            <View style={styles.jack} />
          </View>
        </View>
      </SceneElement>
      <SceneElement left={238} top={0} entranceIndex={2}>
        <ScenePin size={64} content="trophy" isTournament />
      </SceneElement>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    ...floatingShadow,
    padding: 6,
    borderRadius: radius.lg,
    backgroundColor: colors.tournament,
    transform: [{ rotate: "-5deg" }]
  },
  poster: {
    width: 204,
    height: 272,
    padding: spacing.md,
    paddingTop: spacing.xl,
    overflow: "hidden",
    borderRadius: radius.md,
    backgroundColor: terracotta.accent
  },
  sun: {
    position: "absolute",
    left: 84,
    top: 92,
    width: 144,
    height: 144,
    borderRadius: radius.pill,
    backgroundColor: colors.tournament
  },
  ground: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    height: 70,
    backgroundColor: terracotta.accentSoft
  },
  jack: {
    position: "absolute",
    left: 106,
    top: 234,
    width: 17,
    height: 17,
    borderRadius: radius.pill,
    backgroundColor: colors.black
  }
}));
