import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { IconButton, Text } from "@/components/ui";
import { useActiveFilters } from "@/hooks/map/useActiveFilters";
import { useDistanceOrigin } from "@/hooks/map/useDistanceOrigin";
import type { MapScreenModel } from "@/hooks/map/useMapScreen";
import { createStyles, layout, spacing, touchTarget, useTheme } from "@/theme";
import { countActiveFilters } from "@/utilities/filters/filters";
import { formatDistance } from "@/utilities/format/numbers";
import { formatCounts } from "@/utilities/map/mapLabels";

interface ResultsHeaderProps {
  model: MapScreenModel;
  trailing?: ReactNode;
}

/** Counts what the list holds, or says why it is empty. */
export function ResultsHeader({ model: { results, selection }, trailing }: ResultsHeaderProps) {
  const { t } = useTranslation(["map", "common"]);
  const styles = useStyles();
  const { colors } = useTheme();
  const filters = useActiveFilters();
  const origin = useDistanceOrigin();
  const counts = formatCounts(selection.pitchContent ?? results.visibleContent);

  function getEmptyTitle(): string {
    if (results.status !== "ready") return t(`results.${results.status}Title`);
    if (filters.kind === "tournaments") return t("results.noTournamentsTitle");
    return t(countActiveFilters(filters) > 0 ? "results.filteredTitle" : "results.emptyTitle");
  }

  function getSubtitle(): string | null {
    if (selection.pitchContent) return t("results.samePitch");
    if (!origin || !filters.maxDistanceKm) return null;
    return t("results.within", { distance: formatDistance(filters.maxDistanceKm), origin: origin.label });
  }

  const subtitle = getSubtitle();
  return (
    <View style={styles.header}>
      <View aria-live="polite" style={styles.texts}>
        <Text role="heading" aria-level={2} variant="subheading" maxScale={1.4}>
          {counts || getEmptyTitle()}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="textMuted" numberOfLines={1} maxScale={1.4}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {results.status === "loading" && <ActivityIndicator aria-hidden color={colors.textMuted} />}
      {selection.pitchContent && (
        <IconButton
          variant="plain"
          icon="close"
          label={t("common:actions.close")}
          onPress={selection.clear}
        />
      )}
      {trailing}
    </View>
  );
}

const useStyles = createStyles(() => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: touchTarget.secondary,
    paddingHorizontal: layout.gutter,
    gap: spacing.sm
  },
  texts: { flex: 1, paddingVertical: spacing.sm }
}));
