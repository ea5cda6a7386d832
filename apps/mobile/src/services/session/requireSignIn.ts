import { router } from "expo-router";

import { getSessionUser } from "@/stores/sessionStore";

let pendingAction: (() => void) | null = null;

function isSignInComplete(): boolean {
  return getSessionUser()?.needsDisplayName === false;
}

/** Runs `action` now for a signed-in user. For a visitor, opens Sign-in and runs it once that succeeds. */
export function requireSignIn(action: () => void): void {
  if (isSignInComplete()) return action();
  pendingAction = action;
  router.navigate("/sign-in");
}

/** The Sign-in screen calls this when it unmounts, however it was closed. */
export function settlePendingAction(): void {
  const action = pendingAction;
  pendingAction = null;
  if (isSignInComplete()) action?.();
}
