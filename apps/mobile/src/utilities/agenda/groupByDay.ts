import { formatDay } from "@/utilities/format/dates";

import { getDetail, getAgendaItemPath, type AgendaItem } from "./agendaItem";

export type AgendaRow =
  { type: "day"; key: string; title: string } | { type: "item"; key: string; item: AgendaItem };

/** Puts a heading before each run of items that start on the same day at their pitch. */
export function groupByDay(items: AgendaItem[], now: Date): AgendaRow[] {
  const titles = items.map((item) => formatDay(getDetail(item), now));
  return items.flatMap((item, index): AgendaRow[] => {
    const title = titles[index] ?? "";
    const itemRow: AgendaRow = { type: "item", key: getAgendaItemPath(item), item };
    return title === titles[index - 1]
      ? [itemRow]
      : [{ type: "day", key: `day ${itemRow.key}`, title }, itemRow];
  });
}
