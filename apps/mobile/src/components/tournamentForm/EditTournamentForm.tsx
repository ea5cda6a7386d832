import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/client";
import { updateTournament } from "@/api/tournamentWrites";
import { FormScreen } from "@/components/forms/FormScreen";
import { Notice } from "@/components/ui";
import { useFormSubmission } from "@/hooks/forms/useFormSubmission";
import { usePosterPicker } from "@/hooks/forms/usePosterPicker";
import { useSchemaForm } from "@/hooks/forms/useSchemaForm";
import { useStoreSavedItem } from "@/hooks/forms/useStoreSavedItem";
import { useServices } from "@/providers/ServicesProvider";
import { showToast } from "@/services/toast";
import { correctStartTime } from "@/utilities/forms/correctStartTime";
import { pickChangedFields } from "@/utilities/forms/pickChangedFields";
import {
  createSavedTournamentValues,
  createTournamentSchema,
  type TournamentFormValues
} from "@/utilities/forms/tournamentForm";
import { goBack } from "@/utilities/navigation/goBack";

import { TournamentFormFields } from "./TournamentFormFields";

export function EditTournamentForm({ tournament }: { tournament: Schemas["TournamentDetail"] }) {
  const { t } = useTranslation("forms");
  const { api, apiUrl } = useServices();
  const storeTournament = useStoreSavedItem("tournament");
  const poster = tournament.posterUrl && `${apiUrl}${tournament.posterUrl}`;
  const form = useSchemaForm(
    createSavedTournamentValues(tournament, poster),
    (values: TournamentFormValues) =>
      createTournamentSchema(values, { now: new Date(), savedStartAt: tournament.startAt })
  );
  const posterPicker = usePosterPicker(form);
  const { submit, isSending, isSent } = useFormSubmission({
    form,
    async send(fields) {
      const values = form.getValues();
      // The currency on screen is always sent, or the server would derive one from a moved pitch.
      const changes = { ...pickChangedFields(fields, { ...tournament, poster }), currency: fields.currency };
      const savedTournament = await updateTournament(api, tournament.id, changes);
      const sendStartAt = (startAt: string) => updateTournament(api, tournament.id, { startAt });
      return correctStartTime(savedTournament, values, sendStartAt).then(storeTournament);
    },
    onSent() {
      showToast(t("changesSaved"));
      goBack();
    }
  });
  return (
    <FormProvider {...form}>
      <FormScreen
        title={t("tournament.editTitle")}
        hasUnsavedChanges={form.formState.isDirty && !isSent}
        submitButton={{
          label: t("saveChanges"),
          isLoading: isSending,
          isDisabled: posterPicker.isPicking,
          onPress: submit
        }}
      >
        {tournament.approved && (
          <Notice
            icon="shield-checkmark-outline"
            tone="tournament"
            message={t("tournament.approvalNotice")}
          />
        )}
        <TournamentFormFields posterPicker={posterPicker} />
        {tournament.followerCount > 0 && (
          <Notice icon="notifications-outline" message={t("tournament.changeNotice")} />
        )}
      </FormScreen>
    </FormProvider>
  );
}
