import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createPlaceSearchQuery, type PlaceResult } from "@/api/placeSearch";
import { CardListSkeleton, EmptyState, ErrorState, Notice } from "@/components/ui";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { useApi } from "@/providers/ServicesProvider";
import { createStyles, spacing } from "@/theme";
import type { Coordinates } from "@/utilities/geo/coordinates";

import { PlaceResultList } from "./PlaceResultList";

const DEBOUNCE_MS = 200;

interface SearchResultsProps {
  text: string;
  biasCenter?: Coordinates | null;
  onSelect: (result: PlaceResult) => void;
}

export function SearchResults({ text, biasCenter, onSelect }: SearchResultsProps) {
  const { t } = useTranslation("search");
  const styles = useStyles();
  const searchedText = useDebouncedValue(text, DEBOUNCE_MS);
  const search = useQuery(createPlaceSearchQuery(useApi(), searchedText, biasCenter));

  if (search.isPaused) return <Notice icon="cloud-offline-outline" message={t("offline")} />;
  if (search.isError) return <ErrorState error={search.error} onRetry={() => void search.refetch()} />;
  if (search.isPending) return <CardListSkeleton />;
  if (search.data.length > 0) return <PlaceResultList results={search.data} onSelect={onSelect} />;
  if (search.isPlaceholderData) return <CardListSkeleton />;
  return (
    <View style={styles.noResult}>
      <EmptyState
        icon="search"
        title={t("noResultTitle", { text: searchedText })}
        message={t("noResultMessage")}
      />
    </View>
  );
}

const useStyles = createStyles(() => ({ noResult: { paddingTop: spacing.xxl } }));
