import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/client";
import { FormatField } from "@/components/forms/FormatField";
import { FormTextField } from "@/components/forms/FormTextField";
import { PitchField } from "@/components/forms/PitchField";
import { StartField } from "@/components/forms/StartField";
import { MAX_NOTES_LENGTH, SUGGESTED_PLAYER_COUNTS, type GameFormValues } from "@/utilities/forms/gameForm";

import { PlayersField } from "./PlayersField";
import { RepeatField } from "./RepeatField";

/** Guests and the weekly repeat are offered only when posting, that is without `savedGame`. */
export function GameFormFields({ savedGame }: { savedGame?: Schemas["GameDetail"] }) {
  const { t } = useTranslation("forms");
  const { getValues, setValue } = useFormContext<GameFormValues>();
  const takenSeats = savedGame?.takenSeats ?? 1;

  function suggestPlayerCount(format: Schemas["PlayFormat"]): void {
    const suggestedCount = SUGGESTED_PLAYER_COUNTS[format] ?? getValues("totalPlayers");
    setValue("totalPlayers", Math.max(suggestedCount, takenSeats + getValues("guestCount")), {
      shouldDirty: true
    });
  }

  return (
    <>
      <PitchField isNameRequired />
      <StartField />
      <FormatField onChange={suggestPlayerCount} />
      <PlayersField takenSeats={takenSeats} hasGuestStepper={!savedGame} />
      <FormTextField
        name="notes"
        label={t("game.notes")}
        placeholder={t("game.notesPlaceholder")}
        characterLimit={MAX_NOTES_LENGTH}
        multiline
      />
      {!savedGame && <RepeatField />}
    </>
  );
}
