import type { TextStyle } from "react-native";

import { fontFamilies } from "./fonts";
import type { FontSpecification } from "./typography";

const DEFAULT_ROOT_FONT_SIZE = 16;
const textScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_FONT_SIZE;

/** The browser's font size setting, where 1 is the default size. */
export function getTextScale(): number {
  return textScale;
}

/** react-native-web sets sizes in pixels, which ignore the browser's setting, so they are scaled here. */
export function getFontStyle(
  { weight, fontSize, lineHeight }: FontSpecification,
  maxScale: number
): TextStyle {
  const scale = Math.min(textScale, maxScale);
  return {
    fontFamily: `${fontFamilies[weight]}, system-ui, sans-serif`,
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale
  };
}
