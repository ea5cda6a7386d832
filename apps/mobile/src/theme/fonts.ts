import { Manrope_500Medium } from "@expo-google-fonts/manrope/500Medium";
import { Manrope_700Bold } from "@expo-google-fonts/manrope/700Bold";
import { Manrope_800ExtraBold } from "@expo-google-fonts/manrope/800ExtraBold";
import { FontDisplay } from "expo-font";

export const fontFamilies = {
  "500": "ManropeMedium",
  "700": "ManropeBold",
  "800": "ManropeExtraBold"
} as const;

export const fontSources = {
  [fontFamilies["500"]]: { uri: Manrope_500Medium, display: FontDisplay.SWAP },
  [fontFamilies["700"]]: { uri: Manrope_700Bold, display: FontDisplay.SWAP },
  [fontFamilies["800"]]: { uri: Manrope_800ExtraBold, display: FontDisplay.SWAP }
};
