import { router } from "expo-router";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { announceTournament, updateTournament } from "@/api/tournamentWrites";
import { FormScreen } from "@/components/forms/FormScreen";
import { Card, ListRow } from "@/components/ui";
import { useFormSubmission } from "@/hooks/forms/useFormSubmission";
import { useIdempotencyKey } from "@/hooks/forms/useIdempotencyKey";
import { useOpenPostedItem } from "@/hooks/forms/useOpenPostedItem";
import { usePosterPicker } from "@/hooks/forms/usePosterPicker";
import { useSchemaForm } from "@/hooks/forms/useSchemaForm";
import { useStoreSavedItem } from "@/hooks/forms/useStoreSavedItem";
import { useApi } from "@/providers/ServicesProvider";
import { correctStartTime } from "@/utilities/forms/correctStartTime";
import { createTournamentSchema, type TournamentFormValues } from "@/utilities/forms/tournamentForm";

import { TournamentFormFields } from "./TournamentFormFields";

export function AnnounceTournamentForm({ initialValues }: { initialValues: TournamentFormValues }) {
  const { t } = useTranslation("forms", { keyPrefix: "tournament" });
  const api = useApi();
  const idempotencyKey = useIdempotencyKey();
  const storeTournament = useStoreSavedItem("tournament");
  const form = useSchemaForm(initialValues, (values: TournamentFormValues) =>
    createTournamentSchema(values, { now: new Date() })
  );
  const posterPicker = usePosterPicker(form);
  const { submit, isSending, isSent } = useFormSubmission({
    form,
    async send(fields) {
      const values = form.getValues();
      const tournament = await announceTournament(api, fields, idempotencyKey);
      const sendStartAt = (startAt: string) => updateTournament(api, tournament.id, { startAt });
      return correctStartTime(tournament, values, sendStartAt).then(storeTournament);
    },
    onSent: useOpenPostedItem("tournament")
  });
  return (
    <FormProvider {...form}>
      <FormScreen
        title={t("announceTitle")}
        hasUnsavedChanges={form.formState.isDirty && !isSent}
        submitButton={{
          label: t("submit"),
          isLoading: isSending,
          isDisabled: posterPicker.isPicking,
          onPress: submit
        }}
      >
        <Card onPress={() => router.replace("/import-season")}>
          <ListRow
            icon="document-text-outline"
            tone="tournament"
            title={t("importSeason")}
            subtitle={t("importSeasonHint")}
            hasChevron
          />
        </Card>
        <TournamentFormFields posterPicker={posterPicker} />
      </FormScreen>
    </FormProvider>
  );
}
