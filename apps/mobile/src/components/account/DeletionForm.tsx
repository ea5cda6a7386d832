import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Notice, Screen, TextField } from "@/components/ui";
import { useIsOnline } from "@/hooks/useIsOnline";
import { getLanguage } from "@/i18n/locale";
import { isDeleteConfirmation } from "@/utilities/account/deleteConfirmation";
import { goBack } from "@/utilities/navigation/goBack";

import { DeletionConsequences } from "./DeletionConsequences";

interface DeletionFormProps {
  displayName: string;
  isDeleting: boolean;
  onConfirm: () => void;
}

export function DeletionForm({ displayName, isDeleting, onConfirm }: DeletionFormProps) {
  const { t } = useTranslation(["account", "common"]);
  const isOnline = useIsOnline();
  const [typedText, setTypedText] = useState("");
  // The field is pinned with the button that it unlocks, so that both stay above the keyboard.
  const footer = (
    <>
      <TextField
        label={t("deletion.confirmationLabel")}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      {!isOnline && <Notice icon="cloud-offline-outline" message={t("common:offline.actionDisabled")} />}
      <Button
        variant="danger"
        label={t("deletion.submit")}
        isLoading={isDeleting}
        isDisabled={!isOnline || !isDeleteConfirmation(typedText, getLanguage())}
        onPress={onConfirm}
      />
    </>
  );
  return (
    <Screen title={t("deletion.title")} onBack={goBack} footer={footer}>
      <Notice
        icon="warning-outline"
        tone="danger"
        title={t("deletion.warning")}
        message={t("deletion.warningMessage", { name: displayName })}
      />
      <DeletionConsequences />
    </Screen>
  );
}
