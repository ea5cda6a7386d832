import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { PlaceResult } from "@/api/placeSearch";
import { PlaceSearchModal } from "@/components/search/PlaceSearchModal";
import { Icon, IconButton, Notice, Text, Touchable } from "@/components/ui";
import { useServices } from "@/providers/ServicesProvider";
import { createStyles, floatingShadow, layout, radius, spacing, touchTarget } from "@/theme";
import type { Coordinates } from "@/utilities/geo/coordinates";
import { ZOOM, type MapCamera } from "@/utilities/map/viewport";

interface PitchMapControlsProps {
  center: Coordinates;
  onSelectPlace: (result: PlaceResult) => void;
  onMoveCamera: (camera: MapCamera) => void;
}

/** The search box and the locate button that float over the picker's map. */
export function PitchMapControls({ center, onSelectPlace, onMoveCamera }: PitchMapControlsProps) {
  const { t } = useTranslation("forms", { keyPrefix: "pitch" });
  const styles = useStyles();
  const { location } = useServices();
  const [isSearching, setIsSearching] = useState(false);
  const [hasLocateFailed, setHasLocateFailed] = useState(false);

  async function locateDevice(): Promise<void> {
    const position = (await location.requestPermission()) ? await location.getPosition() : null;
    setHasLocateFailed(position === null);
    if (position) onMoveCamera({ center: position, zoom: ZOOM.street });
  }

  function openSearch(): void {
    setHasLocateFailed(false);
    setIsSearching(true);
  }

  return (
    <View pointerEvents="box-none" style={styles.controls}>
      <View pointerEvents="box-none" style={styles.row}>
        <Touchable onPress={openSearch} style={styles.searchBox}>
          <Icon name="search" size={20} />
          <Text variant="input" color="textMuted" numberOfLines={1} style={styles.searchText}>
            {t("search")}
          </Text>
        </Touchable>
        <IconButton
          variant="floating"
          icon="locate"
          label={t("locate")}
          onPress={() => void locateDevice()}
        />
      </View>
      {hasLocateFailed && <Notice icon="navigate-outline" message={t("locationUnavailable")} />}
      <PlaceSearchModal
        isVisible={isSearching}
        biasCenter={center}
        onSelect={onSelectPlace}
        onClose={() => setIsSearching(false)}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  controls: {
    position: "absolute",
    top: spacing.md,
    left: layout.gutter,
    right: layout.gutter,
    gap: spacing.sm
  },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  searchBox: {
    ...floatingShadow,
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: touchTarget.secondary,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill
  },
  searchText: { flex: 1 }
}));
