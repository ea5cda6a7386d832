import { useInfiniteQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { createPastAgendaQuery } from "@/api/agenda";
import { EmptyState } from "@/components/ui";
import { useUpcomingAgenda } from "@/hooks/agenda/useUpcomingAgenda";
import { useNow } from "@/hooks/useNow";
import { useApi } from "@/providers/ServicesProvider";
import { getAgendaItemPath, getStartTime } from "@/utilities/agenda/agendaItem";

import { AgendaList } from "./AgendaList";
import { AgendaPlaceholder } from "./AgendaPlaceholder";

export function PastAgenda() {
  const { t } = useTranslation("agenda");
  const now = useNow();
  const agenda = useInfiniteQuery(createPastAgendaQuery(useApi()));
  const loadedItems = agenda.data?.pages.flatMap((page) => page.items) ?? [];
  const loadedPaths = new Set(loadedItems.map(getAgendaItemPath));
  // A latecomer with no signal still finds the item that started after the last sync.
  const justStartedItems = (useUpcomingAgenda().data ?? [])
    .filter((item) => getStartTime(item) <= now.getTime() && !loadedPaths.has(getAgendaItemPath(item)))
    .reverse();

  function loadNextPage() {
    if (agenda.hasNextPage && !agenda.isFetchingNextPage) void agenda.fetchNextPage();
  }

  return (
    <AgendaList
      items={[...justStartedItems, ...loadedItems]}
      now={now}
      onRefresh={agenda.refetch}
      onEndReached={loadNextPage}
      isLoadingMore={agenda.isFetchingNextPage}
      placeholder={
        <AgendaPlaceholder query={agenda}>
          <EmptyState icon="time-outline" title={t("pastEmptyTitle")} message={t("pastEmptyMessage")} />
        </AgendaPlaceholder>
      }
    />
  );
}
