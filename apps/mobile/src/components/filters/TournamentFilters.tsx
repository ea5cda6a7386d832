import { useTranslation } from "react-i18next";

import { Card, ChipGroup, Section, SwitchRow } from "@/components/ui";
import { updateFilters, useFiltersStore } from "@/stores/filtersStore";
import { CATEGORIES, toggleValue } from "@/utilities/filters/filters";

export function TournamentFilters() {
  const { t } = useTranslation(["filters", "common"]);
  const { categories, approvedOnly, hasPoster } = useFiltersStore();
  return (
    <>
      <Section title={t("category")}>
        <ChipGroup
          label={t("category")}
          values={CATEGORIES}
          getLabel={(category) => t(`common:category.${category}`)}
          selection={categories}
          onPress={(category) => updateFilters({ categories: toggleValue(categories, category) })}
        />
      </Section>
      <Card>
        <SwitchRow
          label={t("approved.label")}
          description={t("approved.description")}
          value={approvedOnly}
          onChange={(value) => updateFilters({ approvedOnly: value })}
        />
        <SwitchRow
          label={t("poster.label")}
          value={hasPoster}
          onChange={(value) => updateFilters({ hasPoster: value })}
        />
      </Card>
    </>
  );
}
