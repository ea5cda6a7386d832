import { router, type Href } from "expo-router";
import { useTranslation } from "react-i18next";

import { ContactRow } from "@/components/help/ContactRow";
import { Card, ListRow, Section, type IconName } from "@/components/ui";

function LinkRow({ href, ...rowProps }: { href: Href; title: string; icon: IconName }) {
  return <ListRow {...rowProps} hasChevron onPress={() => router.push(href)} />;
}

export function LinkSections({ isSignedIn }: { isSignedIn: boolean }) {
  const { t } = useTranslation(["account", "ads", "help"]);
  return (
    <>
      <Section title={t("privacy.title")}>
        <Card>
          <LinkRow href="/ad-choices" icon="megaphone-outline" title={t("ads:choices.title")} />
          {isSignedIn && (
            <LinkRow href="/blocked-players" icon="ban-outline" title={t("privacy.blockedPlayers")} />
          )}
          <LinkRow href="/privacy" icon="shield-checkmark-outline" title={t("help:privacy.title")} />
        </Card>
      </Section>
      <Section title={t("support.title")}>
        <Card>
          <LinkRow href="/help" icon="help-circle-outline" title={t("help:questions.title")} />
          <ContactRow />
          <LinkRow href="/credits" icon="ribbon-outline" title={t("help:credits.title")} />
        </Card>
      </Section>
    </>
  );
}
