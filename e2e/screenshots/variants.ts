export interface Variant {
  name: string;
  viewport: { width: number; height: number };
  colorScheme: "light" | "dark";
  locale: "en-GB" | "fr-FR";
  textScale: number;
  palette: number;
}

export const defaultVariant: Variant = {
  name: "light",
  viewport: { width: 390, height: 844 },
  colorScheme: "light",
  locale: "en-GB",
  textScale: 1,
  palette: 1
};

const darkVariant: Variant = { ...defaultVariant, name: "dark", colorScheme: "dark" };

export const variants: Variant[] = [
  defaultVariant,
  darkVariant,
  { ...defaultVariant, name: "small-french", viewport: { width: 320, height: 640 }, locale: "fr-FR" },
  { ...defaultVariant, name: "large-text", textScale: 2 },
  { ...defaultVariant, name: "desktop", viewport: { width: 1280, height: 800 } },
  { ...defaultVariant, name: "azure", palette: 2 },
  { ...darkVariant, name: "lavender", palette: 3 },
  { ...defaultVariant, name: "terracotta", palette: 4 },
  { ...darkVariant, name: "rose", palette: 5 }
];
