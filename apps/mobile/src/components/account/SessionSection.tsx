import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Card, ConfirmSheet, ListRow, Section, useSheet } from "@/components/ui";
import { useSignOut } from "@/hooks/account/useAccountMutations";

export function SessionSection() {
  const { t } = useTranslation("account");
  const signOutSheet = useSheet();
  const signOut = useSignOut();
  return (
    <Section title={t("session.title")}>
      <Card>
        <ListRow icon="log-out-outline" title={t("session.signOut")} onPress={signOutSheet.open} />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t("deletion.title")}
          hasChevron
          onPress={() => router.push("/delete-account")}
        />
      </Card>
      <ConfirmSheet
        {...signOutSheet.sheetProps}
        title={t("session.signOutTitle")}
        message={t("session.signOutMessage")}
        confirm={{
          label: t("session.signOut"),
          variant: "primary",
          isLoading: signOut.isPending,
          onPress: () => signOut.mutate()
        }}
        dismissLabel={t("session.staySignedIn")}
      />
    </Section>
  );
}
