import { useState, type CSSProperties } from "react";
import { View } from "react-native";

import { createStyles, radius, touchTarget } from "@/theme";

import type { SliderProps } from "./types";

const THUMB_SIZE = 24;
const TRACK_HEIGHT = 6;

const inputStyle: CSSProperties = {
  position: "absolute",
  width: "100%",
  height: "100%",
  margin: 0,
  opacity: 0,
  cursor: "pointer"
};

/** A transparent range input over the drawing gives the pointer, keyboard and screen reader behavior. */
export function Slider({ label, valueText, onChange, onChangeEnd, ...range }: SliderProps) {
  const styles = useStyles();
  const [isFocusVisible, setIsFocusVisible] = useState(false);
  const percent = ((range.value - range.min) / (range.max - range.min)) * 100;
  return (
    <View style={styles.slider}>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
        <View style={[styles.thumb, isFocusVisible && styles.focusedThumb, { left: `${percent}%` }]} />
      </View>
      <input
        type="range"
        aria-label={label}
        aria-valuetext={valueText}
        {...range}
        onChange={({ target }) => onChange(target.valueAsNumber)}
        onPointerUp={() => onChangeEnd?.()}
        onKeyUp={({ key }) => key.startsWith("Arrow") && onChangeEnd?.()}
        onFocus={({ target }) => setIsFocusVisible(target.matches(":focus-visible"))}
        onBlur={() => setIsFocusVisible(false)}
        style={inputStyle}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  slider: { justifyContent: "center", height: touchTarget.secondary },
  track: {
    justifyContent: "center",
    height: TRACK_HEIGHT,
    marginHorizontal: THUMB_SIZE / 2,
    borderRadius: radius.pill,
    backgroundColor: colors.skeleton
  },
  fill: { height: TRACK_HEIGHT, borderRadius: radius.pill, backgroundColor: colors.accent },
  thumb: {
    position: "absolute",
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.steel,
    backgroundColor: colors.white
  },
  focusedThumb: { outlineStyle: "solid", outlineWidth: 3, outlineOffset: 2, outlineColor: colors.accentText }
}));
