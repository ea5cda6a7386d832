/** Colors that Apple's and Google's sign-in button guidelines prescribe. */
export const providerButtonColors = {
  apple: {
    light: { background: "#000000", border: "#000000", text: "#ffffff" },
    dark: { background: "#ffffff", border: "#ffffff", text: "#000000" }
  },
  google: {
    light: { background: "#ffffff", border: "#747775", text: "#1f1f1f" },
    dark: { background: "#131314", border: "#8e918f", text: "#e3e3e3" }
  }
} as const;

export const googleLogoColors = {
  red: "#ea4335",
  blue: "#4285f4",
  yellow: "#fbbc05",
  green: "#34a853"
} as const;
