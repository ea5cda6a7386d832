import { useTranslation } from "react-i18next";

import { ChipGroup, Notice, Section } from "@/components/ui";
import { useDistanceOrigin } from "@/hooks/map/useDistanceOrigin";
import { updateFilters, useFiltersStore } from "@/stores/filtersStore";
import { formatDistance } from "@/utilities/format/numbers";

import { DistanceSlider } from "./DistanceSlider";

const PRESET_DISTANCES_KM = [null, 1, 2, 5, 10, 20, 50, 100];

export function DistanceFilter({ onChooseOrigin }: { onChooseOrigin: () => void }) {
  const { t } = useTranslation("filters");
  const maxDistanceKm = useFiltersStore((filters) => filters.maxDistanceKm);
  const origin = useDistanceOrigin();

  if (!origin) {
    return (
      <Section title={t("distance.title")}>
        <Notice
          icon="bookmark-outline"
          message={t("distance.needsOrigin")}
          action={{ label: t("distance.chooseOrigin"), onPress: onChooseOrigin }}
        />
      </Section>
    );
  }
  const title = t("distance.titleWithOrigin", { origin: origin.label });
  return (
    <Section title={title}>
      <ChipGroup
        label={title}
        values={PRESET_DISTANCES_KM}
        getLabel={(distanceKm) => (distanceKm === null ? t("distance.any") : formatDistance(distanceKm))}
        selection={maxDistanceKm}
        onPress={(distanceKm) => updateFilters({ maxDistanceKm: distanceKm })}
      />
      {maxDistanceKm !== null && <DistanceSlider distanceKm={maxDistanceKm} />}
    </Section>
  );
}
