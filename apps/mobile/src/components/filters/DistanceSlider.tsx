import debounce from "lodash.debounce";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Slider } from "@/components/slider/Slider";
import { Text } from "@/components/ui";
import { updateFilters } from "@/stores/filtersStore";
import { createStyles, getTextScale, spacing } from "@/theme";
import { DISTANCE_RANGE_KM } from "@/utilities/filters/filters";
import { formatDistance } from "@/utilities/format/numbers";

const DEBOUNCE_MS = 250;
const VALUE_WIDTH = 60;

/** Applies its value after a pause, because each new distance moves the map and can load an area. */
export function DistanceSlider({ distanceKm }: { distanceKm: number }) {
  const { t } = useTranslation("filters");
  const styles = useStyles();
  const [pendingKm, setPendingKm] = useState<number | null>(null);
  const scheduleUpdate = useMemo(
    () =>
      debounce((maxDistanceKm: number) => {
        updateFilters({ maxDistanceKm });
        setPendingKm(null);
      }, DEBOUNCE_MS),
    []
  );

  function changeDistance(nextKm: number): void {
    setPendingKm(nextKm);
    scheduleUpdate(nextKm);
  }

  const value = pendingKm ?? distanceKm;
  return (
    <View style={styles.row}>
      <View style={styles.slider}>
        <Slider
          {...DISTANCE_RANGE_KM}
          label={t("distance.maximum")}
          valueText={formatDistance(value)}
          value={value}
          step={1}
          onChange={changeDistance}
        />
      </View>
      <Text aria-hidden variant="bodyStrong" style={styles.value}>
        {formatDistance(value)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  slider: { flex: 1 },
  value: { minWidth: VALUE_WIDTH * getTextScale(), textAlign: "right" }
}));
