import { AppleButton } from "./AppleButton";
import { GoogleButton } from "./GoogleButton";
import type { SignInButtonsProps } from "./types";

/** Both providers are offered on every platform, so that one account serves everywhere. */
export function ProviderSignInButtons(props: SignInButtonsProps) {
  return (
    <>
      <AppleButton {...props} />
      <GoogleButton {...props} />
    </>
  );
}
