import { useRef, useState } from "react";

import type { SheetLifecycle } from "./useSheetPresence";

export interface SheetController {
  /** Spread these on a `Sheet` or a `ConfirmSheet`. */
  sheetProps: SheetLifecycle;
  open: () => void;
  close: () => void;
  /** Runs `action` once the sheet is gone: iOS cannot present a screen or a dialog over one that is closing. */
  closeThen: (action: () => void) => void;
}

export function useSheet(): SheetController {
  const [isVisible, setIsVisible] = useState(false);
  const pendingAction = useRef<(() => void) | null>(null);

  function closeSheet() {
    setIsVisible(false);
  }

  function runPendingAction() {
    const action = pendingAction.current;
    pendingAction.current = null;
    action?.();
  }

  return {
    sheetProps: { isVisible, onClose: closeSheet, onClosed: runPendingAction },
    open: () => setIsVisible(true),
    close: closeSheet,
    closeThen: (action) => {
      pendingAction.current = action;
      closeSheet();
    }
  };
}
