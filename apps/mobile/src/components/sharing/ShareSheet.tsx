import { useQuery } from "@tanstack/react-query";
import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { Card, ListRow, Sheet, Text, type SheetController } from "@/components/ui";
import { useServices } from "@/providers/ServicesProvider";
import { openExternalUrl } from "@/services/links/openExternalUrl";
import { isSystemShareAvailable, openSystemShareSheet } from "@/services/share/systemShare";
import { showErrorToast, showToast } from "@/services/toast";
import { buildShareMessage } from "@/utilities/details/buildShareMessage";
import { getItemPath, type DetailItem } from "@/utilities/details/detailItem";
import { buildTextMessageUrl, buildWhatsAppUrl } from "@/utilities/links/externalUrls";

export function ShareSheet({ item, sheet }: { item: DetailItem; sheet: SheetController }) {
  const { t } = useTranslation(["sharing", "errors"]);
  const url = useServices().webUrl + getItemPath(item);
  const message = buildShareMessage(item, url);
  const { data: hasSystemShare } = useQuery({
    queryKey: ["systemShareAvailability"],
    queryFn: isSystemShareAvailable,
    networkMode: "always",
    staleTime: Infinity
  });

  // Runs during the press, because browsers allow a new tab or a clipboard write only in a user gesture.
  function openApp(appUrl: string): void {
    openExternalUrl(appUrl);
    sheet.close();
  }

  async function copyLink(): Promise<void> {
    sheet.close();
    if (await setStringAsync(url)) showToast(t("linkCopied"));
    else showErrorToast(t("errors:unknown"));
  }

  function shareWithOtherApp(): void {
    openSystemShareSheet(message).catch(() => showErrorToast(t("errors:unknown")));
  }

  return (
    <Sheet {...sheet.sheetProps} title={t(`title.${item.kind}`)}>
      <Card>
        <Text selectable variant="secondary" color="textMuted">
          {message}
        </Text>
      </Card>
      <ListRow
        icon="logo-whatsapp"
        title={t("whatsApp")}
        onPress={() => openApp(buildWhatsAppUrl(message))}
      />
      <ListRow
        icon="chatbubble-outline"
        title={t("textMessage")}
        onPress={() => openApp(buildTextMessageUrl(message, Platform.OS))}
      />
      <ListRow icon="link" title={t("copyLink")} subtitle={t("linkHint")} onPress={() => void copyLink()} />
      {hasSystemShare && (
        <ListRow
          icon="share-outline"
          title={t("otherApps")}
          onPress={() => sheet.closeThen(shareWithOtherApp)}
        />
      )}
    </Sheet>
  );
}
