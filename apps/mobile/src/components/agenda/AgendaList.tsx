import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import { useMemo, useState, type ReactElement } from "react";
import { RefreshControl, View } from "react-native";

import { CardListSkeleton, SectionLabel } from "@/components/ui";
import { useMarkChangesSeen } from "@/hooks/agenda/useMarkChangesSeen";
import { useIsOnline } from "@/hooks/useIsOnline";
import { createStyles, layout, spacing, useTheme } from "@/theme";
import { getAgendaItemPath, type AgendaItem } from "@/utilities/agenda/agendaItem";
import { groupByDay, type AgendaRow } from "@/utilities/agenda/groupByDay";

import { AgendaCard } from "./AgendaCard";

interface AgendaListProps {
  items: AgendaItem[];
  now: Date;
  header?: ReactElement;
  /** Shown instead of the rows when there is no item. */
  placeholder: ReactElement;
  onRefresh: () => Promise<unknown>;
  onEndReached?: () => void;
  isLoadingMore?: boolean;
}

export function AgendaList({
  items,
  now,
  header,
  placeholder,
  onRefresh,
  onEndReached,
  isLoadingMore
}: AgendaListProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const markChangesSeen = useMarkChangesSeen();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const rows = useMemo(() => groupByDay(items, now), [items, now]);

  function refreshItems() {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  function openItem(item: AgendaItem) {
    if (item.unseenChanges.length > 0) markChangesSeen([item]);
    router.navigate(getAgendaItemPath(item));
  }

  function renderRow({ item: row }: { item: AgendaRow }) {
    return (
      <View style={row.type === "day" ? styles.day : styles.card}>
        {row.type === "day" ? (
          <SectionLabel>{row.title}</SectionLabel>
        ) : (
          <AgendaCard item={row.item} onPress={() => openItem(row.item)} />
        )}
      </View>
    );
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => (row.type === "day" ? "day" : row.item.kind)}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListEmptyComponent={<View style={styles.placeholder}>{placeholder}</View>}
      ListFooterComponent={isLoadingMore ? <CardListSkeleton cardCount={1} /> : null}
      onEndReached={onEndReached}
      refreshControl={
        // Offline, the refetch is paused until the connection returns, and the spinner would stay with it.
        <RefreshControl
          refreshing={isRefreshing && isOnline}
          onRefresh={refreshItems}
          tintColor={colors.textMuted}
        />
      }
    />
  );
}

const useStyles = createStyles(() => ({
  content: { paddingHorizontal: layout.gutter, paddingBottom: spacing.lg },
  day: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  card: { paddingBottom: spacing.sm },
  placeholder: { paddingTop: spacing.xxl }
}));
