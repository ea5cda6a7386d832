import { PixelRatio, type TextStyle } from "react-native";

import { fontFamilies } from "./fonts";
import type { FontSpecification } from "./typography";

/** The user's text size setting, where 1 is the default size. */
export function getTextScale(): number {
  return PixelRatio.getFontScale();
}

/** The platform scales text itself, up to the `maxFontSizeMultiplier` prop, so `_maxScale` is not used. */
export function getFontStyle(
  { weight, fontSize, lineHeight }: FontSpecification,
  _maxScale: number
): TextStyle {
  return { fontFamily: fontFamilies[weight], fontSize, lineHeight };
}
