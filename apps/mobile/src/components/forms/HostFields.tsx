import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Card, SwitchRow } from "@/components/ui";
import { MAX_CLUB_NAME_LENGTH } from "@/utilities/forms/fieldSchemas";

import { FormTextField } from "./FormTextField";

/** The phone number, the club and the licence rule, which a tournament and a whole season both have. */
export function HostFields() {
  const { t } = useTranslation("forms");
  const { field } = useController<{ licenceRequired: boolean }>({ name: "licenceRequired" });
  return (
    <>
      <FormTextField
        name="organizerPhone"
        label={t("tournament.phone")}
        hint={t("tournament.phoneHint")}
        inputMode="tel"
        autoComplete="tel"
      />
      <FormTextField
        name="clubName"
        label={t("tournament.clubName")}
        characterLimit={MAX_CLUB_NAME_LENGTH}
        autoCapitalize="words"
      />
      <Card>
        <SwitchRow
          label={t("tournament.licenceRequired")}
          description={t("tournament.licenceRequiredHint")}
          value={field.value}
          onChange={field.onChange}
        />
      </Card>
    </>
  );
}
