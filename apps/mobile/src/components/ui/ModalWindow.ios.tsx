import { Modal } from "react-native";

import type { ModalWindowProps } from "./modalWindowProps";

/**
 * UIKit dismisses a window asynchronously, and ignores a presentation that starts before it has finished.
 * The `Modal` therefore stays mounted, which is the condition for receiving `onDismiss`.
 */
export function ModalWindow({ isVisible, onClosed, ...props }: ModalWindowProps) {
  return <Modal visible={isVisible} onDismiss={onClosed} {...props} />;
}
