import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FormTextField } from "@/components/forms/FormTextField";
import { SegmentedControl } from "@/components/ui";
import { createStyles, spacing } from "@/theme";
import type { TournamentFormValues } from "@/utilities/forms/tournamentForm";

export function EntryFeeField() {
  const { t } = useTranslation("forms", { keyPrefix: "tournament" });
  const styles = useStyles();
  const currency = useWatch<TournamentFormValues, "pitch">({ name: "pitch" })?.currency;
  const { field: unit } = useController<TournamentFormValues, "entryFeeUnit">({ name: "entryFeeUnit" });
  return (
    <View style={styles.field}>
      <FormTextField
        name="entryFee"
        label={currency ? t("entryFeeInCurrency", { currency }) : t("entryFee")}
        placeholder={t("entryFeePlaceholder")}
        inputMode="decimal"
      />
      <SegmentedControl
        label={t("entryFeeUnit")}
        options={[
          { value: "team", label: t("perTeam") },
          { value: "player", label: t("perPlayer") }
        ]}
        value={unit.value}
        onChange={unit.onChange}
      />
    </View>
  );
}

const useStyles = createStyles(() => ({ field: { gap: spacing.sm } }));
