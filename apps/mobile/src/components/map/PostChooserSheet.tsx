import { router, type Href } from "expo-router";
import { useTranslation } from "react-i18next";

import { Card, ListRow, Notice, Sheet, type SheetController } from "@/components/ui";
import { useIsOnline } from "@/hooks/useIsOnline";
import { requireSignIn } from "@/services/session/requireSignIn";

export function PostChooserSheet({ sheet }: { sheet: SheetController }) {
  const { t } = useTranslation(["map", "common"]);
  const isOnline = useIsOnline();

  function openForm(href: Href): void {
    sheet.closeThen(() => requireSignIn(() => router.push(href)));
  }

  return (
    <Sheet {...sheet.sheetProps} title={t("post.title")}>
      {!isOnline && <Notice icon="cloud-offline-outline" message={t("common:offline.actionDisabled")} />}
      <Card>
        <ListRow
          icon="people"
          title={t("post.game")}
          subtitle={t("post.gameDescription")}
          hasChevron
          isDisabled={!isOnline}
          onPress={() => openForm("/post-game")}
        />
      </Card>
      <Card>
        <ListRow
          icon="trophy"
          tone="tournament"
          title={t("post.tournament")}
          subtitle={t("post.tournamentDescription")}
          hasChevron
          isDisabled={!isOnline}
          onPress={() => openForm("/announce-tournament")}
        />
      </Card>
    </Sheet>
  );
}
