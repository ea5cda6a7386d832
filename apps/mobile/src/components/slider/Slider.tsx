import NativeSlider from "@react-native-community/slider";
import { Platform } from "react-native";

import { createStyles, touchTarget, useTheme } from "@/theme";

import type { SliderProps } from "./types";

export function Slider({ label, valueText, value, min, max, step, onChange, onChangeEnd }: SliderProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      tapToSeek
      minimumTrackTintColor={colors.accent}
      // Android dims the track's color itself.
      maximumTrackTintColor={Platform.select({ android: colors.textMuted, default: colors.skeleton })}
      thumbTintColor={Platform.select({ android: colors.accent })}
      onValueChange={onChange}
      onSlidingComplete={() => onChangeEnd?.()}
      style={styles.slider}
    />
  );
}

const useStyles = createStyles(() => ({ slider: { height: touchTarget.secondary } }));
