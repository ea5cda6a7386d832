import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import type { PlaceResult } from "@/api/placeSearch";
import { Chip } from "@/components/ui";
import { createStyles, layout, spacing } from "@/theme";
import type { Coordinates } from "@/utilities/geo/coordinates";

import { getKnownPitchId } from "./KnownPitchMarker";

interface KnownPitchChipsProps {
  pitches: PlaceResult[];
  pin: Coordinates;
  onSelect: (pitch: PlaceResult) => void;
}

export function KnownPitchChips({ pitches, pin, onSelect }: KnownPitchChipsProps) {
  const { t } = useTranslation("forms");
  const styles = useStyles();
  const ids = pitches.map(getKnownPitchId);
  return (
    <ScrollView
      // A new nearest pitch is first in the row, so the row starts again from there.
      key={ids[0]}
      horizontal
      role="radiogroup"
      aria-label={t("pitch.knownPitches")}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {pitches.map((pitch, index) => (
        <Chip
          key={ids[index]}
          role="radio"
          icon="location"
          label={pitch.name}
          isSelected={pitch.lat === pin.lat && pitch.lng === pin.lng}
          onPress={() => onSelect(pitch)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(() => ({
  row: { flexGrow: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: layout.gutter, paddingVertical: spacing.md }
}));
