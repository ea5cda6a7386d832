import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Button, Card, IconTile, ListRow } from "@/components/ui";

export function VisitorCard() {
  const { t } = useTranslation(["account", "common"]);
  return (
    <Card>
      <ListRow
        leading={<IconTile icon="person-outline" size={52} />}
        title={t("profile.visitorTitle")}
        subtitle={t("profile.visitorMessage")}
      />
      <Button label={t("common:actions.signIn")} onPress={() => router.navigate("/sign-in")} />
    </Card>
  );
}
