import { useTranslation } from "react-i18next";

import { FormatField } from "@/components/forms/FormatField";
import { FormTextField } from "@/components/forms/FormTextField";
import { HostFields } from "@/components/forms/HostFields";
import { PitchField } from "@/components/forms/PitchField";
import { StartField } from "@/components/forms/StartField";
import type { PosterPicker } from "@/hooks/forms/usePosterPicker";
import { MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH } from "@/utilities/forms/tournamentForm";

import { CategoryField } from "./CategoryField";
import { EntryFeeField } from "./EntryFeeField";
import { PosterField } from "./PosterField";

export function TournamentFormFields({ posterPicker }: { posterPicker: PosterPicker }) {
  const { t } = useTranslation("forms", { keyPrefix: "tournament" });
  return (
    <>
      <FormTextField
        name="name"
        label={t("name")}
        placeholder={t("namePlaceholder")}
        characterLimit={MAX_NAME_LENGTH}
      />
      <PitchField isNameRequired={false} />
      <StartField />
      <FormatField />
      <CategoryField />
      <EntryFeeField />
      <PosterField picker={posterPicker} />
      <HostFields />
      <FormTextField
        name="description"
        label={t("description")}
        placeholder={t("descriptionPlaceholder")}
        characterLimit={MAX_DESCRIPTION_LENGTH}
        multiline
      />
    </>
  );
}
