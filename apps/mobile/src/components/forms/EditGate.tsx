import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/client";
import { EmptyState, Screen } from "@/components/ui";
import { goBack } from "@/utilities/navigation/goBack";

type Item = Schemas["GameDetail"] | Schemas["TournamentDetail"];

function findRefusalReason({ role, status }: Item) {
  if (role !== "organizing") return "notOrganizer";
  return status === "cancelled" || status === "past" ? status : null;
}

/** Shows why `item` cannot be edited instead of its form, for someone who came by a link or by history. */
export function EditGate({ title, item, children }: PropsWithChildren<{ title: string; item: Item }>) {
  const { t } = useTranslation(["forms", "common"]);
  const reason = findRefusalReason(item);
  if (!reason) return children;
  return (
    <Screen title={title} onClose={goBack}>
      <EmptyState
        icon="lock-closed-outline"
        title={t("notEditable.title")}
        message={t(`notEditable.${reason}`)}
        action={{ label: t("common:actions.back"), onPress: goBack }}
      />
    </Screen>
  );
}
