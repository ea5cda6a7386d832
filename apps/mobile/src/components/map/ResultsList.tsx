import type { ComponentType } from "react";
import { useTranslation } from "react-i18next";
import type { FlatListProps, StyleProp, ViewStyle } from "react-native";

import { Notice } from "@/components/ui";
import type { MapScreenModel } from "@/hooks/map/useMapScreen";
import { createStyles, layout, spacing } from "@/theme";
import { countItems, getItemKey, type MapItem } from "@/utilities/map/mapItems";

import { ResultCard } from "./ResultCard";
import { ResultsEmptyState } from "./ResultsEmptyState";

interface ResultsListProps {
  model: MapScreenModel;
  /** A list inside the bottom sheet must be the sheet's own, to share its gestures. */
  List: ComponentType<FlatListProps<MapItem>>;
  style?: StyleProp<ViewStyle>;
}

function renderCard({ item }: { item: MapItem }) {
  return <ResultCard item={item} />;
}

/** Lists what is in view, soonest first, or the items of the selected pitch. */
export function ResultsList({ model: { results, selection }, List, style }: ResultsListProps) {
  const { t } = useTranslation(["map", "common"]);
  const styles = useStyles();
  const { items, clusters } = selection.pitchContent ?? results.visibleContent;
  const clusteredCount = countItems({ items: [], clusters });

  function renderNotice() {
    if (results.status === "error" && items.length + clusteredCount > 0) {
      const action = { label: t("common:actions.retry"), onPress: results.retry };
      return <Notice icon="alert-circle" tone="danger" message={t("results.errorTitle")} action={action} />;
    }
    if (clusteredCount === 0) return null;
    const title = t("results.zoomTitle", { count: clusteredCount });
    return <Notice icon="search" title={title} message={t("results.zoomMessage")} />;
  }

  return (
    <List
      // A new key scrolls back to the top.
      key={selection.pitchContent ? "pitch" : "area"}
      testID="results"
      // The keyboard can scroll the list even when it holds no control.
      tabIndex={0}
      data={items}
      keyExtractor={getItemKey}
      renderItem={renderCard}
      initialNumToRender={8}
      windowSize={5}
      style={style}
      contentContainerStyle={styles.content}
      ListHeaderComponent={renderNotice()}
      ListEmptyComponent={clusteredCount > 0 ? null : <ResultsEmptyState results={results} />}
    />
  );
}

const useStyles = createStyles(() => ({
  content: { gap: spacing.md - 2, paddingHorizontal: layout.gutter, paddingTop: 2, paddingBottom: spacing.lg }
}));
