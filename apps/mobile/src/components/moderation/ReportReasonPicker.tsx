import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Report } from "@/api/moderation";
import { Chip, Section } from "@/components/ui";
import { createStyles, spacing } from "@/theme";

const REASONS: Report["reason"][] = ["spam", "offensive", "harassment", "misleading", "other"];

interface ReportReasonPickerProps {
  value: Report["reason"] | null;
  onChange: (reason: Report["reason"]) => void;
}

export function ReportReasonPicker({ value, onChange }: ReportReasonPickerProps) {
  const { t } = useTranslation("moderation");
  const styles = useStyles();
  return (
    <Section title={t("report.reasonLabel")}>
      <View role="radiogroup" aria-label={t("report.reasonLabel")} style={styles.chips}>
        {REASONS.map((reason) => (
          <Chip
            key={reason}
            role="radio"
            label={t(`report.reasons.${reason}`)}
            isSelected={reason === value}
            onPress={() => onChange(reason)}
          />
        ))}
      </View>
    </Section>
  );
}

const useStyles = createStyles(() => ({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm }
}));
