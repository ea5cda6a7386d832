import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { getTextStyle, MAX_TEXT_SCALE, useTheme, type ColorName, type TextVariant } from "@/theme";

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Caps the user's text size setting, for text inside a fixed-size shape such as a pin. */
  maxScale?: number;
}

export function Text({
  variant = "body",
  color = "text",
  isCentered = false,
  maxScale = MAX_TEXT_SCALE,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[
        getTextStyle(variant, maxScale),
        { color: colors[color], textAlign: isCentered ? "center" : undefined },
        style
      ]}
      {...props}
    />
  );
}
