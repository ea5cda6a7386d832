import { useTranslation } from "react-i18next";

import type { Report } from "@/api/moderation";
import { ChipGroup, Section } from "@/components/ui";

const REASONS: Report["reason"][] = ["spam", "offensive", "harassment", "misleading", "other"];

interface ReportReasonPickerProps {
  value: Report["reason"] | null;
  onChange: (reason: Report["reason"]) => void;
}

export function ReportReasonPicker({ value, onChange }: ReportReasonPickerProps) {
  const { t } = useTranslation("moderation");
  return (
    <Section title={t("report.reasonLabel")}>
      <ChipGroup
        label={t("report.reasonLabel")}
        values={REASONS}
        getLabel={(reason) => t(`report.reasons.${reason}`)}
        selection={value}
        onPress={onChange}
      />
    </Section>
  );
}
