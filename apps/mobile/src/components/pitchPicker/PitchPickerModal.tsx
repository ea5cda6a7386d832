import { useTranslation } from "react-i18next";
import { Modal } from "react-native";

import { DiscardSheet } from "@/components/forms/DiscardSheet";
import { Screen, useSheet } from "@/components/ui";
import { usePitchDraft } from "@/hooks/pitchPicker/usePitchDraft";
import type { Pitch } from "@/utilities/forms/pitch";

import { PitchDetailsPanel } from "./PitchDetailsPanel";
import { PitchPickerMap } from "./PitchPickerMap";

interface PitchPickerModalProps {
  initialPitch: Pitch | null;
  isNameRequired: boolean;
  onConfirm: (pitch: Pitch) => void;
  onClose: () => void;
}

/** A full-screen map with a fixed pin. With the keyboard open, the map shrinks and the fields stay visible. */
export function PitchPickerModal({
  initialPitch,
  isNameRequired,
  onConfirm,
  onClose
}: PitchPickerModalProps) {
  const { t } = useTranslation("forms");
  const controller = usePitchDraft(initialPitch);
  const discardSheet = useSheet();
  const hasTypedText = Boolean(controller.draft.typedName || controller.draft.typedAddress);
  const requestClose = hasTypedText ? discardSheet.open : onClose;
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t("pitch.choose")}
      onRequestClose={requestClose}
    >
      <Screen title={t("pitch.choose")} onBack={requestClose} isScrollable={false}>
        <PitchPickerMap controller={controller} />
        <PitchDetailsPanel controller={controller} isNameRequired={isNameRequired} onConfirm={onConfirm} />
      </Screen>
      <DiscardSheet {...discardSheet.sheetProps} onDiscard={() => discardSheet.closeThen(onClose)} />
    </Modal>
  );
}
