import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { buildTemplateUrl } from "@/api/seasonImport";
import { FieldSection } from "@/components/forms/FieldSection";
import { PickFileButton } from "@/components/forms/PickFileButton";
import { Button } from "@/components/ui";
import { useServices } from "@/providers/ServicesProvider";
import { pickSpreadsheet } from "@/services/files/pickSpreadsheet";
import { openExternalUrl } from "@/services/links/openExternalUrl";
import { showErrorToast } from "@/services/toast";
import type { SeasonFormValues } from "@/utilities/forms/seasonForm";

import { SeasonFileCard } from "./SeasonFileCard";

export function SeasonFileField() {
  const { t } = useTranslation("seasonImport");
  const { apiUrl } = useServices();
  const {
    field: { ref, value: file, onChange },
    fieldState
  } = useController<SeasonFormValues, "file">({ name: "file" });

  function pickFile(): void {
    pickSpreadsheet().then(
      (pickedFile) => pickedFile && onChange(pickedFile),
      () => showErrorToast(t("fileErrors.season_file_unreadable"))
    );
  }

  return (
    <FieldSection title={t("file.section")} ref={ref} error={fieldState.error?.message}>
      {file ? (
        <SeasonFileCard fileName={file.name} onChange={pickFile} />
      ) : (
        <PickFileButton
          icon="document-text-outline"
          label={t("file.choose")}
          hint={t("file.limits")}
          onPress={pickFile}
        />
      )}
      <Button
        variant="secondary"
        icon="download-outline"
        label={t("file.template")}
        onPress={() => openExternalUrl(buildTemplateUrl(apiUrl))}
      />
    </FieldSection>
  );
}
