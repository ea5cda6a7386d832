import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useDistanceLimit } from "@/hooks/map/useActiveFilters";
import { useMapMarkers } from "@/hooks/map/useMapMarkers";
import type { MapScreenModel } from "@/hooks/map/useMapScreen";
import { useStableCallback } from "@/hooks/map/useStableCallback";
import { createStyles, useTheme } from "@/theme";

import { MapCanvas } from "./MapCanvas";

interface ResultsMapProps {
  model: MapScreenModel;
  bottomOverdraw?: number;
}

export function ResultsMap({
  model: { controller, results, selection, dialogs },
  bottomOverdraw
}: ResultsMapProps) {
  const { t } = useTranslation("map");
  const styles = useStyles();
  const { viewport, mapRef, handleLayout, handleCameraSettle } = controller;
  const color = useTheme().colors.accentText;
  const distanceLimit = useDistanceLimit();
  const circle = useMemo(() => distanceLimit && { ...distanceLimit, color }, [color, distanceLimit]);
  const { markers, groups } = useMapMarkers(
    results.visibleContent,
    viewport?.camera.zoom ?? 0,
    selection.items
  );

  const pressMarker = useStableCallback((markerId: string) => {
    const group = groups.find(({ id }) => id === markerId);
    if (group) selection.pressGroup(group);
  });

  return (
    <View style={styles.frame} onLayout={handleLayout}>
      {viewport && (
        <MapCanvas
          ref={mapRef}
          initialCamera={viewport.camera}
          markers={markers}
          circle={circle}
          bottomOverdraw={bottomOverdraw}
          failureHint={t("failure.hint")}
          onCameraSettle={handleCameraSettle}
          onMarkerPress={pressMarker}
          onPress={selection.clear}
          onLongPress={dialogs.setPlaceToSave}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({ frame: { flex: 1 } }));
