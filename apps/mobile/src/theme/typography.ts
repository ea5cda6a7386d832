import type { TextStyle } from "react-native";

import { getFontStyle } from "./fontStyle";

export type FontWeight = "500" | "700" | "800";

export interface FontSpecification {
  weight: FontWeight;
  fontSize: number;
  lineHeight: number;
}

const fontsByVariant = {
  display: { weight: "800", fontSize: 32, lineHeight: 38 },
  title: { weight: "800", fontSize: 28, lineHeight: 34 },
  heading: { weight: "800", fontSize: 22, lineHeight: 28 },
  subheading: { weight: "800", fontSize: 18, lineHeight: 24 },
  button: { weight: "800", fontSize: 17, lineHeight: 22 },
  lead: { weight: "500", fontSize: 17, lineHeight: 25 },
  cardTitle: { weight: "700", fontSize: 16, lineHeight: 22 },
  // iOS Safari zooms into an input whose text is under 16 px.
  input: { weight: "500", fontSize: 16, lineHeight: 22 },
  body: { weight: "500", fontSize: 15, lineHeight: 22 },
  bodyStrong: { weight: "700", fontSize: 15, lineHeight: 22 },
  secondary: { weight: "500", fontSize: 14, lineHeight: 20 },
  secondaryStrong: { weight: "700", fontSize: 14, lineHeight: 20 },
  caption: { weight: "500", fontSize: 13, lineHeight: 18 },
  captionStrong: { weight: "700", fontSize: 13, lineHeight: 18 },
  label: { weight: "700", fontSize: 12, lineHeight: 16 }
} as const satisfies Record<string, FontSpecification>;

export type TextVariant = keyof typeof fontsByVariant;

export const MAX_TEXT_SCALE = 2;

export function getTextStyle(variant: TextVariant, maxScale: number = MAX_TEXT_SCALE): TextStyle {
  return getFontStyle(fontsByVariant[variant], maxScale);
}
