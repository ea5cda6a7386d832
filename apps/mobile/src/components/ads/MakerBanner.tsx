import { setStringAsync } from "expo-clipboard";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { IconTile } from "@/components/ui";
import { getLanguage } from "@/i18n/locale";
import { useServices } from "@/providers/ServicesProvider";
import { openExternalUrl } from "@/services/links/openExternalUrl";
import { isSystemShareAvailable, openSystemShareSheet } from "@/services/share/systemShare";
import { showToast } from "@/services/toast";

import { BANNER_PICTURE_SIZE, BannerRow } from "./BannerRow";

/** One of the maker's other apps, or Cochonnet itself when there is none. It makes no network request. */
export function MakerBanner() {
  const { t } = useTranslation("ads");
  const { ads, webUrl } = useServices();
  const [makerApp] = useState(() => ads.makerApps[Math.floor(Math.random() * ads.makerApps.length)]);

  async function shareInvitation(): Promise<void> {
    const invitation = t("ownBanner.invitation", { url: webUrl });
    if (await isSystemShareAvailable()) return openSystemShareSheet(invitation);
    await setStringAsync(invitation);
    showToast(t("ownBanner.invitationCopied"));
  }

  if (makerApp) {
    return (
      <BannerRow
        picture={<IconTile icon="apps" size={BANNER_PICTURE_SIZE} />}
        title={makerApp.name}
        body={makerApp.tagline[getLanguage()]}
        onPress={() => openExternalUrl(makerApp.url)}
      />
    );
  }
  return (
    <BannerRow
      picture={<IconTile icon="heart" size={BANNER_PICTURE_SIZE} />}
      title={t("ownBanner.title")}
      body={t("ownBanner.body")}
      onPress={() => void shareInvitation()}
    />
  );
}
