import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export function showToast(message: string, action?: ToastAction): void {
  Toast.show({ type: "success", text1: message, props: { action }, visibilityTime: action ? 8_000 : 3_500 });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(message: string): void {
  Toast.show({ type: "error", text1: message, props: {}, visibilityTime: 6_000 });
  AccessibilityInfo.announceForAccessibility(message);
}
