import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { Section, SegmentedControl, Text } from "@/components/ui";
import { REMINDER_LEAD_MINUTES, updateSettings, useSettingsStore } from "@/stores/settingsStore";

export function ReminderSection() {
  const { t } = useTranslation("account");
  const selectedMinutes = useSettingsStore((settings) => settings.reminderLeadMin);
  return (
    <Section title={t("reminder.title")}>
      <SegmentedControl
        label={t("reminder.title")}
        options={REMINDER_LEAD_MINUTES.map((minutes) => ({
          value: minutes,
          label: t(`reminder.leadTimes.minutes${minutes}`)
        }))}
        value={selectedMinutes}
        onChange={(reminderLeadMin) => updateSettings({ reminderLeadMin })}
      />
      {Platform.OS === "web" && (
        <Text variant="secondary" color="textMuted">
          {t("reminder.webNote")}
        </Text>
      )}
    </Section>
  );
}
