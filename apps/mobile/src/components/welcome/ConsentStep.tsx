import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ConsentOutcomes } from "@/components/ads/ConsentOutcomes";
import { Button, Text } from "@/components/ui";
import { useAdConsent } from "@/hooks/ads/useAdConsent";
import { useServices } from "@/providers/ServicesProvider";
import { createStyles, spacing } from "@/theme";

import { ConsentScene } from "./ConsentScene";
import { WelcomeLayout } from "./WelcomeLayout";

const TEXT_AREA_HEIGHT = 590;

/** Refusing must be as easy as accepting, so both buttons have the same look and size. */
export function ConsentStep({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation(["welcome", "ads", "help"]);
  const styles = useStyles();
  const { answerAdConsent } = useAdConsent();
  const partnerNames = useServices().ads.partners.map((partner) => partner.name);

  function submitAnswer(isGranted: boolean): void {
    answerAdConsent(isGranted);
    onDone();
  }

  const footer = (
    <View style={styles.answers}>
      <Button label={t("consent.decline")} onPress={() => submitAnswer(false)} style={styles.answer} />
      <Button label={t("consent.accept")} onPress={() => submitAnswer(true)} style={styles.answer} />
    </View>
  );
  return (
    <WelcomeLayout
      scene={<ConsentScene />}
      textAreaHeight={TEXT_AREA_HEIGHT}
      title={t("consent.title")}
      message={t("ads:choices.introduction")}
      footer={footer}
    >
      <ConsentOutcomes />
      <Text variant="secondary" color="textMuted">
        {partnerNames.length > 0
          ? t("consent.partners", { names: partnerNames.join(", ") })
          : t("ads:choices.noPartners")}{" "}
        {t("consent.changeLater")}
      </Text>
      <Button
        variant="plain"
        label={t("help:privacy.title")}
        onPress={() => router.push("/privacy")}
        style={styles.link}
      />
    </WelcomeLayout>
  );
}

const useStyles = createStyles(() => ({
  answers: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  answer: { flexGrow: 1, minWidth: "45%" },
  link: { alignSelf: "flex-start", marginTop: -spacing.sm, paddingHorizontal: 0 }
}));
