import { useTranslation } from "react-i18next";

import { Card, ListRow } from "@/components/ui";

/** What each answer means, in the same words in the consent window and on Ad choices. */
export function ConsentOutcomes() {
  const { t } = useTranslation("ads", { keyPrefix: "choices" });
  return (
    <Card>
      <ListRow icon="megaphone-outline" title={t("grantedTitle")} subtitle={t("grantedMessage")} />
      <ListRow icon="eye-off-outline" title={t("declinedTitle")} subtitle={t("declinedMessage")} />
    </Card>
  );
}
