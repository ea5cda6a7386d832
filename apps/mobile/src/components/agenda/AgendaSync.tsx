import { router } from "expo-router";
import { useEffect } from "react";

import { useUpcomingAgenda } from "@/hooks/agenda/useUpcomingAgenda";
import { useLiveUpdates } from "@/hooks/live/useLiveUpdates";
import { usePushRegistration } from "@/hooks/reminders/usePushRegistration";
import { useReminderSync } from "@/hooks/reminders/useReminderSync";
import { useServices } from "@/providers/ServicesProvider";
import { useSessionUser } from "@/stores/sessionStore";
import { getDetail, type AgendaItem } from "@/utilities/agenda/agendaItem";

const NO_ITEMS: AgendaItem[] = [];

function listIds(items: AgendaItem[], kind: AgendaItem["kind"]): string[] {
  return items.filter((item) => item.kind === kind).map((item) => getDetail(item).id);
}

/** Keeps the agenda loaded on every screen, and what depends on it current: reminders, push and live updates. */
export function AgendaSync() {
  const { notifications } = useServices();
  const { data } = useUpcomingAgenda();
  const items = useSessionUser() ? data : NO_ITEMS;

  useReminderSync(items);
  usePushRegistration();
  useLiveUpdates({
    gameIds: listIds(items ?? [], "game"),
    tournamentIds: listIds(items ?? [], "tournament")
  });
  useEffect(
    () => notifications.subscribeToTaps((path) => router.navigate(path ?? "/agenda")),
    [notifications]
  );

  return null;
}
