import { useState } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "@/api/getErrorMessage";
import { Button, Notice, TextField } from "@/components/ui";
import { useUpdateDisplayName } from "@/hooks/account/useAccountMutations";
import { useIsOnline } from "@/hooks/useIsOnline";
import {
  DISPLAY_NAME_LENGTH,
  isValidDisplayName,
  normalizeDisplayName
} from "@/utilities/account/displayName";

interface DisplayNameFormProps {
  initialName?: string;
  submitLabel: string;
  onSaved?: () => void;
}

export function DisplayNameForm({ initialName = "", submitLabel, onSaved }: DisplayNameFormProps) {
  const { t } = useTranslation(["account", "common"]);
  const isOnline = useIsOnline();
  const updateName = useUpdateDisplayName();
  const [typedName, setTypedName] = useState(initialName);
  const [errorMessage, setErrorMessage] = useState<string>();

  function changeName(text: string): void {
    setTypedName(text);
    setErrorMessage(undefined);
  }

  function submitName(): void {
    const displayName = normalizeDisplayName(typedName);
    if (!isValidDisplayName(displayName))
      return setErrorMessage(t("displayName.invalid", DISPLAY_NAME_LENGTH));
    updateName.mutate(displayName, {
      onSuccess: () => onSaved?.(),
      onError: (error) => setErrorMessage(getErrorMessage(error))
    });
  }

  return (
    <>
      <TextField
        label={t("displayName.label")}
        hint={t("displayName.hint")}
        error={errorMessage}
        value={typedName}
        onChangeText={changeName}
        onSubmitEditing={submitName}
        autoFocus
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        enterKeyHint="done"
      />
      {!isOnline && <Notice icon="cloud-offline-outline" message={t("common:offline.actionDisabled")} />}
      <Button
        label={submitLabel}
        isLoading={updateName.isPending}
        isDisabled={!isOnline}
        onPress={submitName}
      />
    </>
  );
}
