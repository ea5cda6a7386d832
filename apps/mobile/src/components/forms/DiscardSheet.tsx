import { useTranslation } from "react-i18next";

import { ConfirmSheet, type SheetLifecycle } from "@/components/ui";

export function DiscardSheet({ onDiscard, ...lifecycle }: SheetLifecycle & { onDiscard: () => void }) {
  const { t } = useTranslation("forms");
  return (
    <ConfirmSheet
      {...lifecycle}
      title={t("discard.title")}
      message={t("discard.message")}
      confirm={{ label: t("discard.confirm"), onPress: onDiscard }}
      dismissLabel={t("discard.dismiss")}
    />
  );
}
