import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip, Section } from "@/components/ui";
import { createStyles, spacing } from "@/theme";
import { CATEGORIES } from "@/utilities/filters/filters";
import type { TournamentFormValues } from "@/utilities/forms/tournamentForm";

export function CategoryField() {
  const { t } = useTranslation(["forms", "common"]);
  const styles = useStyles();
  const { field } = useController<TournamentFormValues, "category">({ name: "category" });
  return (
    <Section title={t("tournament.category")}>
      <View role="radiogroup" aria-label={t("tournament.category")} style={styles.chips}>
        {CATEGORIES.map((category) => (
          <Chip
            key={category}
            role="radio"
            label={t(`common:category.${category}`)}
            isSelected={category === field.value}
            onPress={() => field.onChange(category)}
          />
        ))}
      </View>
    </Section>
  );
}

const useStyles = createStyles(() => ({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm }
}));
