export type { ColorName, Colors } from "./colors";
export { createStyles } from "./createStyles";
export { getTextScale } from "./fontStyle";
export { useTheme, type Theme } from "./ThemeProvider";
export { floatingShadow, layout, opacity, radius, spacing, touchTarget } from "./tokens";
export { tones, type Tone } from "./tones";
export { getTextStyle, MAX_TEXT_SCALE, type TextVariant } from "./typography";
export { useIsWideLayout } from "./useIsWideLayout";
