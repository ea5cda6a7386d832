import { t } from "i18next";

import { formatAbsoluteDay, formatTime } from "@/utilities/format/dates";
import { joinFacts } from "@/utilities/format/joinFacts";

import type { DetailItem } from "./detailItem";

/** What, when and where, one a line, then `url`. The day is absolute because the message is read later. */
export function buildShareMessage(item: DetailItem, url: string): string {
  const headline = joinFacts(
    item.status === "cancelled" && t("sharing:headline.cancelled"),
    t(`sharing:headline.${item.kind}`),
    item.kind === "tournament" && item.name,
    item.format !== "other" && t(`format.${item.format}`)
  );
  return [headline, `${formatAbsoluteDay(item)}, ${formatTime(item)}`, item.location, url].join("\n");
}
