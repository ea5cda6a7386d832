import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "@/components/ui";
import type { ViewportController } from "@/hooks/map/useMapViewport";
import { createStyles, spacing } from "@/theme";
import { ZOOM } from "@/utilities/map/viewport";

/** For a mouse or a keyboard, which cannot pinch. */
export function ZoomButtons({ controller: { viewport, moveCamera } }: { controller: ViewportController }) {
  const { t } = useTranslation("map");
  const styles = useStyles();
  if (!viewport) return null;
  const { center, zoom } = viewport.camera;
  return (
    <View style={styles.column}>
      <IconButton
        variant="floating"
        icon="add"
        label={t("zoomIn")}
        isDisabled={zoom >= ZOOM.max}
        onPress={() => moveCamera({ center, zoom: zoom + 1 })}
      />
      <IconButton
        variant="floating"
        icon="remove"
        label={t("zoomOut")}
        isDisabled={zoom <= ZOOM.world}
        onPress={() => moveCamera({ center, zoom: zoom - 1 })}
      />
    </View>
  );
}

const useStyles = createStyles(() => ({ column: { alignSelf: "flex-end", gap: spacing.sm } }));
