import { create } from "zustand";

declare global {
  /** Called once by the Maps JavaScript API when it rejects the key. */
  var gm_authFailure: (() => void) | undefined;
}

/** Web only. Shared, because the failure concerns every map, including those mounted after it. */
export const useHasAuthFailed = create<boolean>(() => false);

globalThis.gm_authFailure = () => useHasAuthFailed.setState(true);
