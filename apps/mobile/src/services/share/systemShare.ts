import { isAvailableAsync } from "expo-sharing";
import { Share } from "react-native";

/** False in browsers without the Web Share API. */
export function isSystemShareAvailable(): Promise<boolean> {
  return isAvailableAsync();
}

/** `message` must contain the link, because Android drops the separate `url` field. */
export async function openSystemShareSheet(message: string): Promise<void> {
  try {
    await Share.share({ message });
  } catch (error) {
    // Browsers reject with AbortError when the user dismisses the sheet.
    const isDismissal = error instanceof Error && error.name === "AbortError";
    if (!isDismissal) throw error;
  }
}
