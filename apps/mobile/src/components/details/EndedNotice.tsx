import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";
import { NAMESPACES, type DetailItem } from "@/utilities/details/detailItem";
import type { EndedStatus } from "@/utilities/details/getEndedStatus";

import { statusStyles } from "./statusStyles";

export function EndedNotice({ item, status }: { item: DetailItem; status: EndedStatus }) {
  const { t } = useTranslation(["games", "tournaments"]);
  const namespace = NAMESPACES[item.kind];
  const reason = item.cancelReason ? t("detail.reason", { reason: item.cancelReason }) : t("detail.noReason");
  return (
    <Notice
      {...statusStyles[status]}
      title={t(`${namespace}:ended.${status}Title`)}
      message={status === "cancelled" ? reason : t(`${namespace}:ended.pastMessage`)}
    />
  );
}
