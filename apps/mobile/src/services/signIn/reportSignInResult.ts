import type { SignInButtonsProps, SignInCredential } from "./types";

/** Passes the outcome of `attempt` to the screen. A dismissal, which resolves to null, reports nothing. */
export function reportSignInResult(
  attempt: Promise<SignInCredential | null>,
  { onCredential, onError }: SignInButtonsProps
): void {
  attempt.then((credential) => credential && onCredential(credential), onError);
}
