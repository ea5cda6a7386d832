import { useTranslation } from "react-i18next";

import { Card, Section, SegmentedControl } from "@/components/ui";
import { updateSettings, useSettingsStore } from "@/stores/settingsStore";

import { PalettePicker } from "./PalettePicker";

const THEMES = ["light", "dark", "system"] as const;

export function AppearanceSection() {
  const { t } = useTranslation("account");
  const selectedTheme = useSettingsStore((settings) => settings.theme);
  return (
    <Section title={t("appearance.title")}>
      <Card>
        <SegmentedControl
          label={t("appearance.theme")}
          options={THEMES.map((theme) => ({ value: theme, label: t(`appearance.themes.${theme}`) }))}
          value={selectedTheme}
          onChange={(theme) => updateSettings({ theme })}
        />
        <PalettePicker />
      </Card>
    </Section>
  );
}
