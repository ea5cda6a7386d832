import { useTranslation } from "react-i18next";

import { Card, Section } from "@/components/ui";
import { playFeedback } from "@/services/audio/playFeedback";
import { updateSettings, useSettingsStore } from "@/stores/settingsStore";
import { createStyles, spacing } from "@/theme";

import { VolumeRow } from "./VolumeRow";

export function SoundSection() {
  const { t } = useTranslation("account");
  const styles = useStyles();
  const sfxVolume = useSettingsStore((settings) => settings.sfxVolume);
  const musicVolume = useSettingsStore((settings) => settings.musicVolume);
  return (
    <Section title={t("sound.title")}>
      <Card style={styles.card}>
        <VolumeRow
          label={t("sound.effects")}
          icon="volume-medium-outline"
          volume={sfxVolume}
          onChange={(volume) => updateSettings({ sfxVolume: volume })}
          onChangeEnd={() => playFeedback("join")}
        />
        <VolumeRow
          label={t("sound.music")}
          icon="musical-notes-outline"
          volume={musicVolume}
          onChange={(volume) => updateSettings({ musicVolume: volume })}
        />
      </Card>
    </Section>
  );
}

const useStyles = createStyles(() => ({ card: { gap: 0, paddingVertical: spacing.sm } }));
