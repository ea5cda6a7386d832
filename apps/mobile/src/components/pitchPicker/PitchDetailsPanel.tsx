import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { getErrorMessage } from "@/api/getErrorMessage";
import { Button, FieldError, PinnedFooter, TextField } from "@/components/ui";
import type { PitchDraftController } from "@/hooks/pitchPicker/usePitchDraft";
import { useIsOnline } from "@/hooks/useIsOnline";
import { createStyles, layout, spacing } from "@/theme";
import type { Pitch } from "@/utilities/forms/pitch";
import { findPitchErrors, type PitchErrors } from "@/utilities/forms/pitchErrors";

interface PitchDetailsPanelProps {
  controller: PitchDraftController;
  isNameRequired: boolean;
  onConfirm: (pitch: Pitch) => void;
}

export function PitchDetailsPanel({ controller, isNameRequired, onConfirm }: PitchDetailsPanelProps) {
  const { t } = useTranslation(["forms", "common"]);
  const styles = useStyles();
  const isOnline = useIsOnline();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { draft, pitch, areaQuery, updateDraft } = controller;
  const errors = findPitchErrors(pitch, { zoom: draft.camera.zoom, isNameRequired });
  const visibleErrors: PitchErrors = isSubmitted ? errors : {};

  function confirmPitch(): void {
    setIsSubmitted(true);
    const { timeZone, pitchName, address } = pitch;
    if (!timeZone) void areaQuery.refetch();
    else if (!Object.values(errors).some(Boolean))
      onConfirm({ ...pitch, timeZone, pitchName: pitchName.trim(), address: address.trim() });
  }

  function findAreaError(): string | undefined {
    if (pitch.timeZone) return undefined;
    if (!isOnline) return t("common:offline.actionDisabled");
    return areaQuery.error ? getErrorMessage(areaQuery.error) : undefined;
  }

  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.panel}
        contentContainerStyle={styles.fields}
      >
        <TextField
          label={t(isNameRequired ? "pitch.name" : "pitch.optionalName")}
          placeholder={t("pitch.namePlaceholder")}
          value={pitch.pitchName}
          error={visibleErrors.pitchName}
          autoCapitalize="words"
          returnKeyType="done"
          onChangeText={(typedName) => updateDraft({ typedName })}
        />
        <TextField
          label={t("pitch.address")}
          placeholder={t("pitch.addressPlaceholder")}
          value={pitch.address}
          error={visibleErrors.address}
          returnKeyType="done"
          onChangeText={(typedAddress) => updateDraft({ typedAddress })}
        />
      </ScrollView>
      <PinnedFooter>
        <FieldError message={visibleErrors.pin ?? findAreaError()} />
        <Button label={t("pitch.confirm")} isLoading={areaQuery.isLoading} onPress={confirmPitch} />
      </PinnedFooter>
    </>
  );
}

const useStyles = createStyles(() => ({
  panel: { flexGrow: 0, flexShrink: 1 },
  fields: { gap: spacing.md, paddingHorizontal: layout.gutter, paddingBottom: spacing.md }
}));
