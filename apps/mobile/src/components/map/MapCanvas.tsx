import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon, Text } from "@/components/ui";
import { useServices } from "@/providers/ServicesProvider";
import type { MapViewProps } from "@/services/map/types";
import { createStyles, spacing, useTheme } from "@/theme";

import { MapErrorBoundary } from "./MapErrorBoundary";

interface MapCanvasProps extends Omit<MapViewProps, "colorScheme" | "onError"> {
  /** Tells the user what still works when the map cannot be displayed. */
  failureHint?: string;
}

/** The map of the current theme, or a message when it cannot be displayed. It fills its parent. */
export function MapCanvas({ failureHint, ...props }: MapCanvasProps) {
  const { t } = useTranslation("map");
  const styles = useStyles();
  const { scheme } = useTheme();
  const { MapView } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  const reportFailure = useCallback(() => setHasFailed(true), []);

  if (!hasFailed) {
    return (
      <MapErrorBoundary onError={reportFailure}>
        <MapView {...props} colorScheme={scheme} onError={reportFailure} />
      </MapErrorBoundary>
    );
  }
  return (
    <View style={styles.failure}>
      {!props.isStatic && (
        <>
          <Icon name="map-outline" size={32} color="textMuted" />
          <Text variant="cardTitle" isCentered>
            {t("failure.title")}
          </Text>
          {failureHint ? (
            <Text variant="secondary" color="textMuted" isCentered>
              {failureHint}
            </Text>
          ) : null}
        </>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  failure: {
    ...StyleSheet.absoluteFill,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    padding: spacing.xxl,
    backgroundColor: colors.surfaceSecondary
  }
}));
