import type { ModalProps } from "react-native";

export interface ModalWindowProps extends Omit<ModalProps, "visible" | "onDismiss"> {
  isVisible: boolean;
  /** The window has left the screen, so another window or a system dialog can open. */
  onClosed?: () => void;
}
