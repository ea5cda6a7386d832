import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { BackToMapState } from "@/components/account/BackToMapState";
import { DeletionForm } from "@/components/account/DeletionForm";
import { EmptyState, Screen } from "@/components/ui";
import { useDeleteAccount } from "@/hooks/account/useAccountMutations";
import { useSessionUser } from "@/stores/sessionStore";
import { goBack } from "@/utilities/navigation/goBack";

/** Also the public deletion page that Google Play requires, so a visitor can open it directly. */
export function DeleteAccountScreen() {
  const { t } = useTranslation(["account", "common"]);
  const user = useSessionUser();
  const deletion = useDeleteAccount();

  if (user) {
    return (
      <DeletionForm
        displayName={user.displayName}
        isDeleting={deletion.isPending}
        onConfirm={() => deletion.mutate()}
      />
    );
  }
  // The session ends just before the mutation reports its success.
  const isDeleted = deletion.isPending || deletion.isSuccess;
  return (
    <Screen title={t("deletion.title")} onBack={goBack}>
      {isDeleted ? (
        <BackToMapState
          icon="checkmark"
          title={t("deletion.doneTitle")}
          message={t("deletion.doneMessage")}
        />
      ) : (
        <EmptyState
          icon="person-outline"
          title={t("deletion.signedOutTitle")}
          message={t("deletion.signedOutMessage")}
          action={{ label: t("common:actions.signIn"), onPress: () => router.navigate("/sign-in") }}
        />
      )}
    </Screen>
  );
}
