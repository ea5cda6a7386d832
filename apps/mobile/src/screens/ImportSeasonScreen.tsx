import { useState } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { previewSeason, type SeasonImportResult } from "@/api/seasonImport";
import { FormScreen } from "@/components/forms/FormScreen";
import { HostFields } from "@/components/forms/HostFields";
import { PitchField } from "@/components/forms/PitchField";
import { SeasonFileField } from "@/components/seasonImport/SeasonFileField";
import { SeasonPreviewStep, type CheckedSeason } from "@/components/seasonImport/SeasonPreviewStep";
import { SeasonResultStep } from "@/components/seasonImport/SeasonResultStep";
import { Text } from "@/components/ui";
import { useFormSubmission } from "@/hooks/forms/useFormSubmission";
import { useSchemaForm } from "@/hooks/forms/useSchemaForm";
import { useApi } from "@/providers/ServicesProvider";
import { playFeedback } from "@/services/audio/playFeedback";
import { createSeasonSchema, EMPTY_SEASON_VALUES } from "@/utilities/forms/seasonForm";
import { describeSeasonRefusal } from "@/utilities/forms/seasonMessages";

/** Three steps: the form, the preview of its rows, and the result. The form keeps its values throughout. */
export function ImportSeasonScreen() {
  const { t } = useTranslation("seasonImport");
  const api = useApi();
  const [season, setSeason] = useState<CheckedSeason | null>(null);
  const [result, setResult] = useState<SeasonImportResult | null>(null);
  const form = useSchemaForm(EMPTY_SEASON_VALUES, createSeasonSchema);
  const { submit, isSending } = useFormSubmission({
    form,
    send: (fields) => previewSeason(api, fields),
    onSent: (preview, fields) => setSeason({ fields, preview }),
    describeRefusal: describeSeasonRefusal
  });

  function showResult(importResult: SeasonImportResult): void {
    playFeedback("post");
    setResult(importResult);
  }

  if (result) return <SeasonResultStep result={result} />;
  if (season) {
    const fileName = form.getValues("file")?.name ?? "";
    return <SeasonPreviewStep {...season} fileName={fileName} onChange={setSeason} onImported={showResult} />;
  }
  return (
    <FormProvider {...form}>
      <FormScreen
        title={t("title")}
        hasUnsavedChanges={form.formState.isDirty}
        submitButton={{ label: t("submit"), isLoading: isSending, onPress: submit }}
      >
        <Text color="textMuted">{t("introduction")}</Text>
        <SeasonFileField />
        <PitchField isNameRequired={false} />
        <HostFields />
      </FormScreen>
    </FormProvider>
  );
}
