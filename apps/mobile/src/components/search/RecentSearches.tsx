import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { PlaceResult } from "@/api/placeSearch";
import { Button, EmptyState, SectionLabel } from "@/components/ui";
import { clearRecentSearches, useRecentSearchesStore } from "@/stores/recentSearchesStore";
import { createStyles } from "@/theme";

import { PlaceResultList } from "./PlaceResultList";

export function RecentSearches({ onSelect }: { onSelect: (result: PlaceResult) => void }) {
  const { t } = useTranslation("search");
  const styles = useStyles();
  const results = useRecentSearchesStore((state) => state.results);
  if (results.length === 0) {
    return (
      <View>
        <EmptyState icon="search" title={t("promptTitle")} message={t("promptMessage")} />
      </View>
    );
  }
  return (
    <>
      <View style={styles.header}>
        <SectionLabel>{t("recent")}</SectionLabel>
        <Button variant="plain" label={t("clearRecent")} onPress={clearRecentSearches} />
      </View>
      <PlaceResultList results={results} onSelect={onSelect} />
    </>
  );
}

const useStyles = createStyles(() => ({
  header: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "space-between" }
}));
