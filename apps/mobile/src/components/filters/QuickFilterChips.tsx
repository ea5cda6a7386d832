import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { Chip } from "@/components/ui";
import { useDevicePositionStore } from "@/stores/devicePositionStore";
import { updateFilters, useFiltersStore } from "@/stores/filtersStore";
import { useSelectedPlace } from "@/stores/savedPlacesStore";
import { createStyles, layout, spacing } from "@/theme";
import { DEFAULT_FILTERS, type Filters } from "@/utilities/filters/filters";

interface QuickFilterChipsProps {
  /** Over the map the chips scroll in one row; in the side panel they wrap. */
  isFloating: boolean;
  onOpenPlaces: () => void;
}

export function QuickFilterChips({ isFloating, onOpenPlaces }: QuickFilterChipsProps) {
  const { t } = useTranslation(["filters", "map"]);
  const styles = useStyles();
  const filters = useFiltersStore();
  const place = useSelectedPlace();
  const usesPosition = useDevicePositionStore((state) => state.position !== null) && !place;

  function renderToggle<Name extends keyof Filters>(label: string, name: Name, value: Filters[Name]) {
    const isSelected = filters[name] === value;
    const toggle = () => updateFilters({ [name]: isSelected ? DEFAULT_FILTERS[name] : value });
    return <Chip label={label} isSelected={isSelected} isFloating={isFloating} onPress={toggle} />;
  }

  const chips = (
    <>
      <View style={styles.placeChip}>
        <Chip
          icon={usesPosition ? "navigate" : "bookmark"}
          trailingIcon="chevron-down"
          label={place?.label ?? t(usesPosition ? "map:places.myPosition" : "map:places.chip")}
          isFloating={isFloating}
          onPress={onOpenPlaces}
        />
      </View>
      {renderToggle(t("date.today"), "dateRange", "today")}
      {renderToggle(t("freeSeats.chip"), "freeSeatsOnly", true)}
      {renderToggle(t("kind.tournaments"), "kind", "tournaments")}
      {renderToggle(t("date.weekend"), "dateRange", "weekend")}
    </>
  );

  if (!isFloating) return <View style={[styles.row, styles.wrapped]}>{chips}</View>;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.row}>
      {chips}
    </ScrollView>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: "row", gap: spacing.sm, paddingHorizontal: layout.gutter, paddingVertical: 10 },
  wrapped: { flexWrap: "wrap" },
  placeChip: { maxWidth: 200 }
}));
