import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/client";
import { updateTournament } from "@/api/tournamentWrites";
import { FormScreen } from "@/components/forms/FormScreen";
import { Notice } from "@/components/ui";
import { useFormSubmission } from "@/hooks/forms/useFormSubmission";
import { useSchemaForm } from "@/hooks/forms/useSchemaForm";
import { useStoreSavedItem } from "@/hooks/forms/useStoreSavedItem";
import { useServices } from "@/providers/ServicesProvider";
import { showToast } from "@/services/toast";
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
  const { submit, isSending, isSent } = useFormSubmission({
    form,
    send(fields) {
      // The currency on screen is always sent, or the server would derive one from a moved pitch.
      const changes = { ...pickChangedFields(fields, { ...tournament, poster }), currency: fields.currency };
      return updateTournament(api, tournament.id, changes).then(storeTournament);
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
        submitButton={{ label: t("saveChanges"), isLoading: isSending, onPress: submit }}
      >
        {tournament.approved && (
          <Notice
            icon="shield-checkmark-outline"
            tone="tournament"
            message={t("tournament.approvalNotice")}
          />
        )}
        <TournamentFormFields />
        {tournament.followerCount > 0 && (
          <Notice icon="notifications-outline" message={t("tournament.changeNotice")} />
        )}
      </FormScreen>
    </FormProvider>
  );
}
