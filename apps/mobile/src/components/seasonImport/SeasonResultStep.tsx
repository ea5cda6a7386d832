import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import type { SeasonImportResult } from "@/api/seasonImport";
import { Button, EmptyState, Notice, Screen } from "@/components/ui";
import { goBack } from "@/utilities/navigation/goBack";

export function SeasonResultStep({ result: { createdCount, invalidCount } }: { result: SeasonImportResult }) {
  const { t } = useTranslation("seasonImport");
  const footer = <Button label={t("result.openAgenda")} onPress={() => router.dismissTo("/agenda")} />;
  return (
    <Screen title={t("title")} onClose={goBack} footer={footer}>
      <EmptyState
        icon="trophy-outline"
        tone="tournament"
        title={t("result.title", { count: createdCount })}
        message={t("result.message")}
      />
      {invalidCount > 0 && (
        <Notice icon="alert-circle-outline" message={t("result.invalid", { count: invalidCount })} />
      )}
    </Screen>
  );
}
