import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";

import { MapCanvas } from "@/components/map/MapCanvas";
import { Text } from "@/components/ui";
import { useStableCallback } from "@/hooks/map/useStableCallback";
import { useKnownPitches } from "@/hooks/pitchPicker/useKnownPitches";
import type { PitchDraftController } from "@/hooks/pitchPicker/usePitchDraft";
import { createStyles, layout, radius, useIsWideLayout } from "@/theme";
import type { Coordinates } from "@/utilities/geo/coordinates";
import { ZOOM } from "@/utilities/map/viewport";

import { CenterPin } from "./CenterPin";
import { KnownPitchChips } from "./KnownPitchChips";
import { createKnownPitchMarker, getKnownPitchId } from "./KnownPitchMarker";
import { PitchMapControls } from "./PitchMapControls";

export function PitchPickerMap({ controller }: { controller: PitchDraftController }) {
  const { t } = useTranslation("forms");
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const { mapRef, draft, pitch, updateDraft, moveCamera, selectPlace } = controller;
  const [initialCamera] = useState(draft.camera);
  const knownPitches = useKnownPitches(draft.camera);

  const selectMarker = useStableCallback((markerId: string) => {
    const knownPitch = knownPitches.find((each) => getKnownPitchId(each) === markerId);
    if (knownPitch) selectPlace(knownPitch);
  });

  function movePinTo(center: Coordinates): void {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else moveCamera({ center, zoom: Math.max(draft.camera.zoom, ZOOM.district) });
  }

  return (
    <View style={styles.container}>
      <View style={[styles.map, isWide && styles.insetMap]}>
        <MapCanvas
          ref={mapRef}
          initialCamera={initialCamera}
          markers={knownPitches.map(createKnownPitchMarker)}
          failureHint={t("pitch.mapFailureHint")}
          onCameraSettle={(camera) => updateDraft({ camera })}
          onMarkerPress={selectMarker}
          onPress={movePinTo}
        />
        <CenterPin />
        <PitchMapControls center={pitch} onSelectPlace={selectPlace} onMoveCamera={moveCamera} />
      </View>
      <View style={styles.suggestions}>
        {knownPitches.length > 0 ? (
          <KnownPitchChips pitches={knownPitches} pin={pitch} onSelect={selectPlace} />
        ) : (
          <Text variant="secondary" color="textMuted" isCentered style={styles.hint}>
            {t("pitch.moveHint")}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, overflow: "hidden" },
  map: { flex: 1, overflow: "hidden", backgroundColor: colors.surfaceSecondary },
  insetMap: { marginHorizontal: layout.gutter, borderRadius: radius.lg },
  // The hint and the chips take the same height, so that the map does not resize during a pan.
  suggestions: { justifyContent: "center", minHeight: 68 },
  hint: { paddingHorizontal: layout.gutter }
}));
