import { t } from "i18next";

import type { Reminder } from "@/services/notifications/types";
import { getDetail, getAgendaItemPath, getStartTime, type AgendaItem } from "@/utilities/agenda/agendaItem";
import { formatTime } from "@/utilities/format/dates";
import { joinFacts } from "@/utilities/format/joinFacts";

/** iOS keeps 64 pending notifications and drops the rest. Later items get theirs at a later sync. */
const MAX_REMINDER_COUNT = 60;

const ATTENDING_ROLES: AgendaItem["role"][] = ["organizing", "joined", "following"];

function createReminder(item: AgendaItem, leadMinutes: number): Reminder {
  const detail = getDetail(item);
  const name = item.kind === "game" ? item.game.pitchName : item.tournament.name;
  return {
    notificationId: getAgendaItemPath(item),
    path: getAgendaItemPath(item),
    fireAt: getStartTime(item) - leadMinutes * 60_000,
    title: t(`agenda:reminders.${item.kind}Title`, { name, time: formatTime(detail) }),
    body: joinFacts(t(`format.${detail.format}`), detail.address)
  };
}

/** The reminders that the device should hold at `now`, soonest first. */
export function planReminders(items: AgendaItem[], leadMinutes: number, now: Date): Reminder[] {
  return items
    .filter((item) => ATTENDING_ROLES.includes(item.role) && getDetail(item).status !== "cancelled")
    .map((item) => createReminder(item, leadMinutes))
    .filter((reminder) => reminder.fireAt > now.getTime())
    .sort((first, second) => first.fireAt - second.fireAt)
    .slice(0, MAX_REMINDER_COUNT);
}
