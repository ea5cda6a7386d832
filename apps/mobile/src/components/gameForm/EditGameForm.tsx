import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/client";
import { updateGame } from "@/api/gameWrites";
import { FormScreen } from "@/components/forms/FormScreen";
import { Notice } from "@/components/ui";
import { useFormSubmission } from "@/hooks/forms/useFormSubmission";
import { useSchemaForm } from "@/hooks/forms/useSchemaForm";
import { useStoreSavedItem } from "@/hooks/forms/useStoreSavedItem";
import { useApi } from "@/providers/ServicesProvider";
import { showToast } from "@/services/toast";
import { correctStartTime } from "@/utilities/forms/correctStartTime";
import { createGameSchema, createSavedGameValues, type GameFormValues } from "@/utilities/forms/gameForm";
import { pickChangedFields } from "@/utilities/forms/pickChangedFields";
import { goBack } from "@/utilities/navigation/goBack";

import { GameFormFields } from "./GameFormFields";

export function EditGameForm({ game }: { game: Schemas["GameDetail"] }) {
  const { t } = useTranslation("forms");
  const api = useApi();
  const storeGame = useStoreSavedItem("game");
  const form = useSchemaForm(createSavedGameValues(game), (values: GameFormValues) =>
    createGameSchema(values, { now: new Date(), savedStartAt: game.startAt })
  );
  const { submit, isSending, isSent } = useFormSubmission({
    form,
    async send({ guestCount, weekCount, ...fields }) {
      const values = form.getValues();
      const savedGame = await updateGame(api, game.id, pickChangedFields(fields, game));
      const sendStartAt = (startAt: string) => updateGame(api, game.id, { startAt });
      return correctStartTime(savedGame, values, sendStartAt).then(storeGame);
    },
    onSent() {
      showToast(t("changesSaved"));
      goBack();
    }
  });
  return (
    <FormProvider {...form}>
      <FormScreen
        title={t("game.editTitle")}
        hasUnsavedChanges={form.formState.isDirty && !isSent}
        submitButton={{ label: t("saveChanges"), isLoading: isSending, onPress: submit }}
      >
        <GameFormFields savedGame={game} />
        {game.players.length > 1 && <Notice icon="notifications-outline" message={t("game.changeNotice")} />}
      </FormScreen>
    </FormProvider>
  );
}
