import { FormProvider, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { postGame } from "@/api/gameWrites";
import { FormScreen } from "@/components/forms/FormScreen";
import { useFormSubmission } from "@/hooks/forms/useFormSubmission";
import { useIdempotencyKey } from "@/hooks/forms/useIdempotencyKey";
import { useOpenPostedItem } from "@/hooks/forms/useOpenPostedItem";
import { useSchemaForm } from "@/hooks/forms/useSchemaForm";
import { useStoreSavedItem } from "@/hooks/forms/useStoreSavedItem";
import { useApi } from "@/providers/ServicesProvider";
import { showToast } from "@/services/toast";
import { correctStartTime } from "@/utilities/forms/correctStartTime";
import { createGameSchema, type GameFormValues } from "@/utilities/forms/gameForm";

import { GameFormFields } from "./GameFormFields";

export function PostGameForm({ initialValues }: { initialValues: GameFormValues }) {
  const { t } = useTranslation("forms");
  const api = useApi();
  const idempotencyKey = useIdempotencyKey();
  const storeGame = useStoreSavedItem("game");
  const openPostedGame = useOpenPostedItem("game");
  const form = useSchemaForm(initialValues, (values: GameFormValues) =>
    createGameSchema(values, { now: new Date() })
  );
  const weekCount = useWatch({ control: form.control, name: "weekCount" });
  const { submit, isSending, isSent } = useFormSubmission({
    form,
    async send(fields) {
      const values = form.getValues();
      const game = await postGame(api, fields, idempotencyKey);
      // With the same key, the server edits the games that it created, one for each week.
      const sendStartAt = (startAt: string) => postGame(api, { ...fields, startAt }, idempotencyKey);
      return correctStartTime(game, values, sendStartAt).then(storeGame);
    },
    onSent(game, fields) {
      openPostedGame(game);
      if (fields.weekCount > 1) showToast(t("game.postedWeekly", { count: fields.weekCount }));
    }
  });
  const label = weekCount > 1 ? t("game.submitWeekly", { count: weekCount }) : t("game.submit");
  return (
    <FormProvider {...form}>
      <FormScreen
        title={t("game.postTitle")}
        hasUnsavedChanges={form.formState.isDirty && !isSent}
        submitButton={{ label, isLoading: isSending, onPress: submit }}
      >
        <GameFormFields />
      </FormScreen>
    </FormProvider>
  );
}
