import { useTranslation } from "react-i18next";

import { BackToMapState } from "@/components/account/BackToMapState";
import { Screen } from "@/components/ui";

export function NotFoundScreen() {
  const { t } = useTranslation(["account", "common"]);
  return (
    <Screen title={t("common:appName")}>
      <BackToMapState icon="compass-outline" title={t("notFound.title")} message={t("notFound.message")} />
    </Screen>
  );
}
