import { useTranslation } from "react-i18next";

import { signInWithGoogle } from "./googleSignIn";
import { ProviderButton } from "./ProviderButton";
import { reportSignInResult } from "./reportSignInResult";
import type { SignInButtonsProps } from "./types";

export function GoogleButton(props: SignInButtonsProps) {
  const { t } = useTranslation("signIn");
  return (
    <ProviderButton
      provider="google"
      label={t("continueWithGoogle")}
      onPress={() => reportSignInResult(signInWithGoogle(props.nonce), props)}
    />
  );
}
