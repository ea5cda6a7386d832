import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, useSheet } from "@/components/ui";
import { useIsOnline } from "@/hooks/useIsOnline";
import { getItemPath, NAMESPACES, type DetailItem } from "@/utilities/details/detailItem";

import { CancelSheet } from "./CancelSheet";
import { useActionRowStyles } from "./useActionRowStyles";

export function OwnerActions({ item }: { item: DetailItem }) {
  const { t } = useTranslation(["common", "games", "tournaments"]);
  const styles = useActionRowStyles();
  const isOnline = useIsOnline();
  const cancelSheet = useSheet();
  return (
    <View style={styles.row}>
      <Button
        label={t("actions.edit")}
        icon="create-outline"
        isDisabled={!isOnline}
        onPress={() => router.navigate(`${getItemPath(item)}/edit`)}
        style={styles.action}
      />
      <Button
        variant="secondary"
        label={t(`${NAMESPACES[item.kind]}:cancel.action`)}
        icon="close-circle-outline"
        isDisabled={!isOnline}
        onPress={cancelSheet.open}
        style={styles.action}
      />
      <CancelSheet item={item} sheet={cancelSheet} />
    </View>
  );
}
