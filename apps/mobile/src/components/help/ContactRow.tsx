import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui";
import { useServices } from "@/providers/ServicesProvider";
import { APP_VERSION } from "@/services/appVersion";
import { openExternalUrl } from "@/services/links/openExternalUrl";

export function ContactRow() {
  const { t } = useTranslation("help");
  const { webUrl } = useServices();
  const address = process.env.EXPO_PUBLIC_CONTACT_EMAIL || `contact@${new URL(webUrl).hostname}`;
  const subject = encodeURIComponent(t("contact.subject", { version: APP_VERSION }));
  return (
    <ListRow
      icon="mail-outline"
      title={t("contact.title")}
      subtitle={address}
      hasChevron
      onPress={() => openExternalUrl(`mailto:${address}?subject=${subject}`)}
    />
  );
}
