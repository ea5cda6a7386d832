import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Platform, View } from "react-native";

import { SwipeArea } from "@/components/motion/SwipeArea";
import { Button } from "@/components/ui";
import { createStyles } from "@/theme";

import { GamesScene } from "./GamesScene";
import { PageIndicator } from "./PageIndicator";
import { PostScene } from "./PostScene";
import { TournamentScene } from "./TournamentScene";
import { WelcomeLayout } from "./WelcomeLayout";

const CARDS = [
  { key: "games", Scene: GamesScene },
  { key: "tournaments", Scene: TournamentScene },
  { key: "post", Scene: PostScene }
] as const;

/** The three cards. Next and a swipe go forward; a swipe and Android's back button go back. */
export function IntroductionStep({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation("welcome");
  const styles = useStyles();
  const [cardIndex, setCardIndex] = useState(0);
  const { key, Scene } = CARDS[cardIndex] ?? CARDS[0];

  function moveBy(offset: number): void {
    if (cardIndex + offset === CARDS.length) onDone();
    else setCardIndex(Math.max(cardIndex + offset, 0));
  }

  useEffect(() => {
    if (Platform.OS !== "android" || cardIndex === 0) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      setCardIndex(cardIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [cardIndex]);

  const footer = (
    <>
      <View style={styles.progressRow}>
        <PageIndicator pageIndex={cardIndex} pageCount={CARDS.length} />
        <Button variant="plain" label={t("skip")} onPress={onDone} />
      </View>
      <Button label={t("next")} onPress={() => moveBy(1)} />
    </>
  );
  return (
    <SwipeArea onSwipe={(direction) => moveBy(direction === "left" ? 1 : -1)} style={styles.page}>
      <WelcomeLayout
        scene={<Scene />}
        title={t(`cards.${key}.title`)}
        message={t(`cards.${key}.message`)}
        footer={footer}
      />
    </SwipeArea>
  );
}

const useStyles = createStyles(() => ({
  page: { flex: 1 },
  progressRow: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" }
}));
