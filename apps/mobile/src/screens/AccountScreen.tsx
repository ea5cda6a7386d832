import { useTranslation } from "react-i18next";

import { AppearanceSection } from "@/components/account/AppearanceSection";
import { LinkSections } from "@/components/account/LinkSections";
import { ProfileCard } from "@/components/account/ProfileCard";
import { ReminderSection } from "@/components/account/ReminderSection";
import { SessionSection } from "@/components/account/SessionSection";
import { SoundSection } from "@/components/account/SoundSection";
import { VisitorCard } from "@/components/account/VisitorCard";
import { Screen, Text } from "@/components/ui";
import { APP_VERSION } from "@/services/appVersion";
import { useSessionUser } from "@/stores/sessionStore";

export function AccountScreen() {
  const { t } = useTranslation("account");
  const user = useSessionUser();
  return (
    <Screen title={t("title")}>
      {user ? <ProfileCard user={user} /> : <VisitorCard />}
      <AppearanceSection />
      <ReminderSection />
      <SoundSection />
      <LinkSections isSignedIn={user !== null} />
      {user && <SessionSection />}
      <Text variant="secondary" color="textMuted" isCentered>
        {t("version", { version: APP_VERSION })}
      </Text>
    </Screen>
  );
}
