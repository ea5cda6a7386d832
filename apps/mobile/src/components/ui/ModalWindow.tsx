import { useEffect, useEffectEvent, useRef } from "react";
import { Modal } from "react-native";

import type { ModalWindowProps } from "./modalWindowProps";

/** An edge-to-edge `Modal`. Android has no dismissal event, but removes the window synchronously. */
export function ModalWindow({ isVisible, onClosed, ...props }: ModalWindowProps) {
  const wasVisible = useRef(isVisible);
  const notifyClosed = useEffectEvent(() => onClosed?.());
  useEffect(() => {
    if (wasVisible.current && !isVisible) notifyClosed();
    wasVisible.current = isVisible;
  }, [isVisible]);

  return isVisible ? <Modal statusBarTranslucent navigationBarTranslucent {...props} /> : null;
}
