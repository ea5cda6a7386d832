import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui";

export function SeatsBadge({ freeSeats }: { freeSeats: number }) {
  const { t } = useTranslation("games");
  if (freeSeats === 0) return <Badge label={t("seats.full")} tone="neutral" />;
  return <Badge label={t("seats.free", { count: freeSeats })} />;
}
