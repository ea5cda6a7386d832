import {
  infiniteQueryOptions,
  queryOptions,
  replaceEqualDeep,
  type QueryClient
} from "@tanstack/react-query";

import { createAgendaItem, getDetail, getStartTime, type AgendaItem } from "@/utilities/agenda/agendaItem";

import { getResponseData, type Api, type Schemas } from "./client";
import { offlineQueryOptions } from "./offlineCache";
import { accountKeys, gameKeys, tournamentKeys } from "./queryKeys";

/** Lets each item open offline, even one whose detail screen was never visited. */
function cacheDetails(queryClient: QueryClient, items: AgendaItem[]): void {
  for (const item of items) {
    const detail = getDetail(item);
    const queryKey = (item.kind === "game" ? gameKeys : tournamentKeys).detail(detail.id);
    const cachedDetail = queryClient.getQueryData(queryKey);
    if (replaceEqualDeep(cachedDetail, detail) !== cachedDetail) queryClient.setQueryData(queryKey, detail);
  }
}

async function fetchPage(
  api: Api,
  query: { past?: boolean; cursor?: string },
  signal: AbortSignal
): Promise<Schemas["Agenda"]> {
  return getResponseData(api.client.GET("/me/agenda", { params: { query }, signal }));
}

/** Every upcoming item, soonest first. Reminders, role filters and the tab's badge all read it. */
export function createUpcomingAgendaQuery(api: Api) {
  return queryOptions({
    ...offlineQueryOptions,
    queryKey: accountKeys.upcomingAgenda,
    queryFn: async ({ client, signal }) => {
      let page = await fetchPage(api, {}, signal);
      const items = [...page.items];
      while (page.nextCursor) {
        page = await fetchPage(api, { cursor: page.nextCursor }, signal);
        items.push(...page.items);
      }
      cacheDetails(client, items);
      return items;
    },
    refetchOnWindowFocus: "always",
    refetchOnReconnect: "always"
  });
}

export function createPastAgendaQuery(api: Api) {
  return infiniteQueryOptions({
    ...offlineQueryOptions,
    queryKey: accountKeys.pastAgenda,
    queryFn: async ({ client, pageParam, signal }) => {
      const page = await fetchPage(api, { past: true, cursor: pageParam ?? undefined }, signal);
      cacheDetails(client, page.items);
      return page;
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    staleTime: 0
  });
}

/** Applies the answer of a write at once, so that its reminder is set even if the connection then drops. */
export function updateCachedAgenda(queryClient: QueryClient, detail: ReturnType<typeof getDetail>): void {
  const newItem = createAgendaItem(detail);
  queryClient.setQueryData<AgendaItem[]>(accountKeys.upcomingAgenda, (items = []) =>
    [...items.filter((item) => getDetail(item).id !== detail.id), ...(newItem ? [newItem] : [])].sort(
      (first, second) => getStartTime(first) - getStartTime(second)
    )
  );
}

export async function markChangesSeen(api: Api, items: AgendaItem[]): Promise<void> {
  const body = { items: items.map((item) => ({ kind: item.kind, id: getDetail(item).id })) };
  await getResponseData(api.client.POST("/me/agenda/seen", { body }));
}
