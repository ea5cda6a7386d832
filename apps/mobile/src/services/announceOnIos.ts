import { AccessibilityInfo, Platform } from "react-native";

/** The counterpart of `aria-live`, which only Android and browsers implement. */
export function announceOnIos(message: string): void {
  if (Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(message);
}
