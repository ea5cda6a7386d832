import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DateTimeInput } from "@/components/dateTime/DateTimeInput";
import { ChipGroup, Section, Text } from "@/components/ui";
import { useNow } from "@/hooks/useNow";
import { updateFilters, useFiltersStore } from "@/stores/filtersStore";
import { createStyles, spacing } from "@/theme";
import { changeCustomDate } from "@/utilities/filters/dateInterval";
import { DATE_RANGES, type Filters } from "@/utilities/filters/filters";
import { addCalendarDays, readWallClock } from "@/utilities/forms/wallClock";

const DEFAULT_DAY_COUNT = 7;

export function DateFilter() {
  const { t } = useTranslation("filters");
  const styles = useStyles();
  const { dateRange, customDates } = useFiltersStore();
  const today = readWallClock(useNow());

  function selectRange(nextRange: Filters["dateRange"]): void {
    if (nextRange === dateRange) return;
    const dates = { first: today.date, last: addCalendarDays(today, DEFAULT_DAY_COUNT).date };
    updateFilters({ dateRange: nextRange, customDates: nextRange === "custom" ? dates : null });
  }

  return (
    <Section title={t("date.title")}>
      <ChipGroup
        label={t("date.title")}
        values={DATE_RANGES}
        getLabel={(value) => t(`date.${value}`)}
        selection={dateRange}
        onPress={selectRange}
      />
      {dateRange === "custom" && customDates && (
        <View style={styles.dates}>
          {(["first", "last"] as const).map((end) => (
            <View key={end} style={styles.date}>
              <Text variant="secondaryStrong" color="textMuted">
                {t(`date.${end}`)}
              </Text>
              <DateTimeInput
                mode="date"
                label={t(`date.${end}`)}
                value={customDates[end]}
                min={today.date}
                onChange={(date) => updateFilters({ customDates: changeCustomDate(customDates, end, date) })}
              />
            </View>
          ))}
        </View>
      )}
    </Section>
  );
}

const useStyles = createStyles(() => ({
  dates: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  date: { flex: 1, gap: spacing.xs, minWidth: 168 }
}));
