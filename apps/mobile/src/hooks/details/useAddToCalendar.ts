import { useTranslation } from "react-i18next";

import { useServices } from "@/providers/ServicesProvider";
import { addToCalendar } from "@/services/calendar/addToCalendar";
import { showErrorToast } from "@/services/toast";
import { buildCalendarEvent } from "@/utilities/details/buildCalendarEvent";
import type { DetailItem } from "@/utilities/details/detailItem";

export function useAddToCalendar(item: DetailItem): () => void {
  const { t } = useTranslation("games");
  const services = useServices();
  return () => {
    addToCalendar(buildCalendarEvent(item, services)).then(
      (result) => result === "permissionDenied" && showErrorToast(t("detail.calendarDenied")),
      () => showErrorToast(t("detail.noAppForLink"))
    );
  };
}
