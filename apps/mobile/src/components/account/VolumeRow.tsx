import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Slider } from "@/components/slider/Slider";
import { Icon, Text, type IconName } from "@/components/ui";
import { createStyles, getTextScale, spacing } from "@/theme";

const LABEL_WIDTH = 66;

interface VolumeRowProps {
  label: string;
  icon: IconName;
  /** From 0, which is off, to 1. */
  volume: number;
  onChange: (volume: number) => void;
  onChangeEnd?: () => void;
}

export function VolumeRow({ label, icon, volume, onChange, onChangeEnd }: VolumeRowProps) {
  const { t } = useTranslation("account");
  const styles = useStyles();
  const percent = Math.round(volume * 100);
  const isOff = percent === 0;
  return (
    <View style={styles.row}>
      <Icon name={isOff ? "volume-mute-outline" : icon} color={isOff ? "textMuted" : "text"} />
      <Text aria-hidden variant="bodyStrong" style={{ minWidth: LABEL_WIDTH * getTextScale() }}>
        {label}
      </Text>
      <View style={styles.slider}>
        <Slider
          label={label}
          valueText={isOff ? t("sound.off") : t("sound.level", { percent })}
          value={percent}
          min={0}
          max={100}
          step={5}
          onChange={(value) => onChange(value / 100)}
          onChangeEnd={onChangeEnd}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.md },
  slider: { flexGrow: 1, flexBasis: 140 }
}));
