import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  Button,
  Card,
  ChipGroup,
  Section,
  SegmentedControl,
  Sheet,
  SwitchRow,
  type SheetController
} from "@/components/ui";
import { resetFilters, updateFilters, useFiltersStore } from "@/stores/filtersStore";
import { createStyles, spacing } from "@/theme";
import { FORMATS, KINDS, toggleValue } from "@/utilities/filters/filters";

import { DateFilter } from "./DateFilter";
import { DistanceFilter } from "./DistanceFilter";
import { RoleFilter } from "./RoleFilter";
import { TournamentFilters } from "./TournamentFilters";

interface FilterSheetProps {
  sheet: SheetController;
  /** Null while the results load. */
  resultCount: number | null;
  onChooseOrigin: () => void;
}

/** Each change applies at once, so the count on the button is the count on the map. */
export function FilterSheet({ sheet, resultCount, onChooseOrigin }: FilterSheetProps) {
  const { t } = useTranslation(["filters", "common"]);
  const styles = useStyles();
  const { kind, formats, freeSeatsOnly } = useFiltersStore();

  function getSubmitLabel(): string {
    if (resultCount === null) return t("counting");
    return resultCount === 0 ? t("noResults") : t("showResults", { count: resultCount });
  }

  const footer = (
    <View style={styles.footer}>
      <Button variant="secondary" label={t("reset")} onPress={resetFilters} style={styles.reset} />
      <Button label={getSubmitLabel()} onPress={sheet.close} style={styles.submit} />
    </View>
  );

  return (
    <Sheet {...sheet.sheetProps} title={t("title")} footer={footer}>
      <View style={styles.sections}>
        <SegmentedControl
          label={t("kind.title")}
          options={KINDS.map((value) => ({ value, label: t(`kind.${value}`) }))}
          value={kind}
          onChange={(value) => updateFilters({ kind: value })}
        />
        <DateFilter />
        {kind !== "tournaments" && (
          <Card>
            <SwitchRow
              label={t("freeSeats.label")}
              description={t("freeSeats.description")}
              value={freeSeatsOnly}
              onChange={(value) => updateFilters({ freeSeatsOnly: value })}
            />
          </Card>
        )}
        <DistanceFilter onChooseOrigin={onChooseOrigin} />
        <Section title={t("format")}>
          <ChipGroup
            label={t("format")}
            values={FORMATS}
            getLabel={(format) => t(`common:format.${format}`)}
            selection={formats}
            onPress={(format) => updateFilters({ formats: toggleValue(formats, format) })}
          />
        </Section>
        <RoleFilter sheet={sheet} />
        {kind !== "games" && <TournamentFilters />}
      </View>
    </Sheet>
  );
}

const useStyles = createStyles(() => ({
  sections: { gap: spacing.xl },
  footer: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  reset: { flexGrow: 1 },
  submit: { flexGrow: 4, flexShrink: 1 }
}));
