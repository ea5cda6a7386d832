import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MiniMap } from "@/components/map/MiniMap";
import { PitchPickerModal } from "@/components/pitchPicker/PitchPickerModal";
import { PitchPin } from "@/components/pitchPicker/PitchPin";
import { Card, ListRow } from "@/components/ui";
import { createStyles, spacing } from "@/theme";
import type { Pitch } from "@/utilities/forms/pitch";

import { ChangeLabel } from "./ChangeLabel";
import { FieldSection } from "./FieldSection";

const MAP_HEIGHT = 96;

interface PitchFieldProps {
  /** A game is listed under the name of its pitch; a tournament has a name of its own. */
  isNameRequired: boolean;
}

export function PitchField({ isNameRequired }: PitchFieldProps) {
  const { t } = useTranslation("forms");
  const styles = useStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const {
    field: { ref, value: pitch, onChange },
    fieldState
  } = useController<{ pitch: Pitch | null }, "pitch">({ name: "pitch" });

  function confirmPitch(pickedPitch: Pitch): void {
    onChange(pickedPitch);
    setIsPickerOpen(false);
  }

  const rowProps = pitch
    ? {
        title: pitch.pitchName || pitch.address,
        subtitle: pitch.pitchName && pitch.address,
        trailing: <ChangeLabel />
      }
    : {
        title: t("pitch.choose"),
        subtitle: t("pitch.chooseHint"),
        icon: "location" as const,
        hasChevron: true
      };
  return (
    <FieldSection title={t("pitch.section")} ref={ref} error={fieldState.error?.message}>
      <Card style={[styles.card, fieldState.invalid && styles.invalid]}>
        {pitch && (
          <MiniMap center={pitch} height={MAP_HEIGHT}>
            <PitchPin />
          </MiniMap>
        )}
        <View style={styles.row}>
          <ListRow {...rowProps} onPress={() => setIsPickerOpen(true)} />
        </View>
      </Card>
      {isPickerOpen && (
        <PitchPickerModal
          initialPitch={pitch}
          isNameRequired={isNameRequired}
          onConfirm={confirmPitch}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FieldSection>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: 0, padding: 0, overflow: "hidden" },
  invalid: { borderColor: colors.danger },
  row: { paddingHorizontal: 14, paddingVertical: spacing.md }
}));
