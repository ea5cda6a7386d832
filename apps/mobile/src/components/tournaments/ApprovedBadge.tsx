import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui";

export function ApprovedBadge() {
  const { t } = useTranslation("tournaments");
  return <Badge label={t("approved")} icon="checkmark-circle" />;
}
