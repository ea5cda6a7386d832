import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ChipGroup, Section } from "@/components/ui";
import { CATEGORIES } from "@/utilities/filters/filters";
import type { TournamentFormValues } from "@/utilities/forms/tournamentForm";

export function CategoryField() {
  const { t } = useTranslation(["forms", "common"]);
  const { field } = useController<TournamentFormValues, "category">({ name: "category" });
  return (
    <Section title={t("tournament.category")}>
      <ChipGroup
        label={t("tournament.category")}
        values={CATEGORIES}
        getLabel={(category) => t(`common:category.${category}`)}
        selection={field.value}
        onPress={field.onChange}
      />
    </Section>
  );
}
