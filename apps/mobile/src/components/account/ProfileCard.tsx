import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { createProfileQuery } from "@/api/account";
import { Avatar, Card, ListRow, Sheet, useSheet } from "@/components/ui";
import { useApi } from "@/providers/ServicesProvider";
import type { SessionUser } from "@/stores/sessionStore";

import { DisplayNameForm } from "./DisplayNameForm";

export function ProfileCard({ user }: { user: SessionUser }) {
  const { t } = useTranslation(["account", "common"]);
  const nameSheet = useSheet();
  useQuery(createProfileQuery(useApi()));
  return (
    <>
      <Card onPress={nameSheet.open}>
        <ListRow
          leading={<Avatar name={user.displayName} />}
          title={user.displayName}
          subtitle={t("profile.signedInWith", { provider: t(`profile.providers.${user.provider}`) })}
          hasChevron
        />
      </Card>
      <Sheet title={t("displayName.title")} {...nameSheet.sheetProps}>
        <DisplayNameForm
          initialName={user.displayName}
          submitLabel={t("common:actions.save")}
          onSaved={nameSheet.close}
        />
      </Sheet>
    </>
  );
}
