import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, Touchable } from "@/components/ui";
import { updateSettings, useSettingsStore } from "@/stores/settingsStore";
import { createStyles, radius, touchTarget, useTheme } from "@/theme";
import { PALETTE_IDS, palettes } from "@/theme/palettes";

export function PalettePicker() {
  const { t } = useTranslation("account");
  const { scheme } = useTheme();
  const styles = useStyles();
  const selectedId = useSettingsStore((settings) => settings.palette);
  return (
    <View role="radiogroup" aria-label={t("appearance.palette")} style={styles.row}>
      {PALETTE_IDS.map((paletteId) => (
        <Touchable
          key={paletteId}
          role="radio"
          aria-label={t(`appearance.palettes.palette${paletteId}`)}
          aria-checked={paletteId === selectedId}
          onPress={() => updateSettings({ palette: paletteId })}
          style={[styles.swatch, { backgroundColor: palettes[paletteId][scheme].accent }]}
        >
          {paletteId === selectedId && <Icon name="checkmark" size={26} color="onAccent" />}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: {
    flexDirection: "row",
    justifyContent: "space-between",
    alignSelf: "center",
    width: "100%",
    maxWidth: 400
  },
  swatch: {
    width: touchTarget.secondary,
    height: touchTarget.secondary,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill
  }
}));
