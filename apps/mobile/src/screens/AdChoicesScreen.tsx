import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { ConsentOutcomes } from "@/components/ads/ConsentOutcomes";
import { ExternalLinkRow } from "@/components/help/ExternalLinkRow";
import { Card, ListRow, Screen, Section, SwitchRow, Text } from "@/components/ui";
import { useAdConsent } from "@/hooks/ads/useAdConsent";
import { getFormatLocale } from "@/i18n/locale";
import { useServices } from "@/providers/ServicesProvider";
import { joinFacts } from "@/utilities/format/joinFacts";
import { goBack } from "@/utilities/navigation/goBack";

export function AdChoicesScreen() {
  const { t } = useTranslation(["ads", "help"]);
  const { partners } = useServices().ads;
  const { adConsent, answeredAt, answerAdConsent } = useAdConsent();
  const date =
    answeredAt && new Date(answeredAt).toLocaleDateString(getFormatLocale(), { dateStyle: "long" });
  return (
    <Screen title={t("choices.title")} onBack={goBack}>
      <Text variant="lead" color="textMuted">
        {t("choices.introduction")}
      </Text>
      <Card>
        <SwitchRow
          label={t("choices.toggle")}
          description={joinFacts(t(`choices.status.${adConsent}`), date)}
          value={adConsent === "granted"}
          onChange={answerAdConsent}
        />
      </Card>
      <ConsentOutcomes />
      <Section title={t("choices.partners")}>
        <Card>
          {partners.length === 0 && <Text color="textMuted">{t("choices.noPartners")}</Text>}
          {partners.map(({ name, privacyPolicyUrl }) => (
            <ExternalLinkRow
              key={name}
              icon="business-outline"
              title={name}
              subtitle={t("choices.partnerPolicy")}
              url={privacyPolicyUrl}
            />
          ))}
        </Card>
      </Section>
      <Card onPress={() => router.push("/privacy")}>
        <ListRow icon="shield-checkmark-outline" title={t("help:privacy.title")} hasChevron />
      </Card>
    </Screen>
  );
}
