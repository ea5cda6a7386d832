import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FilterButton } from "@/components/filters/FilterButton";
import { QuickFilterChips } from "@/components/filters/QuickFilterChips";
import { Icon, OfflineBanner, Text, Touchable } from "@/components/ui";
import type { MapDialogs } from "@/hooks/map/useMapDialogs";
import { createStyles, floatingShadow, layout, radius, spacing, touchTarget } from "@/theme";

interface MapSearchBarProps {
  dialogs: MapDialogs;
  /** True over the map, false in the side panel. */
  isFloating: boolean;
}

export function MapSearchBar({ dialogs, isFloating }: MapSearchBarProps) {
  const { t } = useTranslation("map");
  const styles = useStyles();
  return (
    <View pointerEvents="box-none">
      <View pointerEvents="box-none" style={styles.row}>
        <Touchable onPress={dialogs.search.open} style={[styles.searchBox, isFloating && floatingShadow]}>
          <Icon name="search" size={20} />
          <Text variant="input" color="textMuted" numberOfLines={1} maxScale={1.4} style={styles.placeholder}>
            {t("searchPlaceholder")}
          </Text>
        </Touchable>
        <FilterButton isFloating={isFloating} onPress={dialogs.filters.open} />
      </View>
      <QuickFilterChips isFloating={isFloating} onOpenPlaces={dialogs.places.open} />
      <View pointerEvents="none" style={styles.banner}>
        <OfflineBanner />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm, paddingHorizontal: layout.gutter },
  searchBox: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: touchTarget.secondary + 2,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill
  },
  placeholder: { flex: 1 },
  banner: { paddingHorizontal: layout.gutter }
}));
