import { router } from "expo-router";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ShareSheet } from "@/components/sharing/ShareSheet";
import { Button, Text, useSheet } from "@/components/ui";
import { useIsOnline } from "@/hooks/useIsOnline";
import { openDirections } from "@/services/links/openDirections";
import { focusMapOn } from "@/stores/mapStore";
import { NAMESPACES, type DetailItem } from "@/utilities/details/detailItem";
import { openPostAgain } from "@/utilities/details/openPostAgain";

import { OwnerActions } from "./OwnerActions";
import { useActionRowStyles } from "./useActionRowStyles";

interface DetailFooterProps extends PropsWithChildren {
  item: DetailItem;
  hasEnded: boolean;
}

function EndedAction({ item }: { item: DetailItem }) {
  const { t } = useTranslation(["games", "tournaments"]);
  if (item.isOwn)
    return <Button label={t("detail.postAgain")} icon="repeat" onPress={() => openPostAgain(item)} />;

  function showOnMap(): void {
    focusMapOn(item);
    router.dismissTo("/");
  }
  return <Button label={t(`${NAMESPACES[item.kind]}:findAnother`)} onPress={showOnMap} />;
}

/** `children` is the main action of an upcoming item, for a viewer who does not own it. */
export function DetailFooter({ item, hasEnded, children }: DetailFooterProps) {
  const { t } = useTranslation();
  const styles = useActionRowStyles();
  const isOnline = useIsOnline();
  const shareSheet = useSheet();
  const upcomingAction = item.isOwn ? <OwnerActions item={item} /> : children;
  return (
    <>
      {!isOnline && !hasEnded && (
        <Text variant="secondary" color="textMuted" maxScale={1.4} isCentered>
          {t("offline.actionDisabled")}
        </Text>
      )}
      {hasEnded ? <EndedAction item={item} /> : upcomingAction}
      <View style={styles.row}>
        <Button
          variant="secondary"
          label={t("actions.share")}
          icon="share-outline"
          onPress={shareSheet.open}
          style={styles.action}
        />
        <Button
          variant="secondary"
          label={t("actions.directions")}
          icon="navigate-outline"
          onPress={() => openDirections(item)}
          style={styles.action}
        />
      </View>
      <ShareSheet item={item} sheet={shareSheet} />
    </>
  );
}
