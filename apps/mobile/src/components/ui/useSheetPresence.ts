import { useCallback, useState } from "react";

export interface SheetLifecycle {
  isVisible: boolean;
  /** The user asks to close: scrim, drag, X, Escape or Android's back button. */
  onClose: () => void;
  /** The sheet has left the screen. */
  onClosed?: () => void;
}

/** Keeps a sheet mounted from the moment it is visible until its exit animation calls `unmount`. */
export function useSheetPresence(isVisible: boolean) {
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) setIsMounted(true);
  const unmount = useCallback(() => setIsMounted(false), []);
  return { isMounted, unmount };
}
