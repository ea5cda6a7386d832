import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, IconButton } from "@/components/ui";
import type { MapDialogs } from "@/hooks/map/useMapDialogs";
import { createStyles, floatingShadow, radius, spacing, touchTarget } from "@/theme";

/** With the gap below them. */
export const MAP_BUTTONS_HEIGHT = touchTarget.primary + spacing.md;

export function MapButtons({ dialogs: { locator, post } }: { dialogs: MapDialogs }) {
  const { t } = useTranslation("map");
  const styles = useStyles();
  return (
    <View pointerEvents="box-none" style={styles.row}>
      <IconButton
        variant="floating"
        icon="locate"
        label={t("locate")}
        isDisabled={locator.isLocating}
        onPress={locator.locate}
      />
      <Button icon="add" label={t("post.button")} onPress={post.open} style={styles.post} />
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: "row", alignItems: "center", justifyContent: "flex-end", gap: spacing.sm },
  post: { ...floatingShadow, paddingRight: spacing.xl, borderRadius: radius.pill }
}));
