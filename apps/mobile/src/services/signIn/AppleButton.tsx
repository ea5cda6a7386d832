import { useTranslation } from "react-i18next";

import { signInWithAppleInBrowser } from "./appleBrowserSignIn";
import { ProviderButton } from "./ProviderButton";
import { reportSignInResult } from "./reportSignInResult";
import type { SignInButtonsProps } from "./types";

export function AppleButton(props: SignInButtonsProps) {
  const { t } = useTranslation("signIn");
  return (
    <ProviderButton
      provider="apple"
      label={t("continueWithApple")}
      onPress={() => reportSignInResult(signInWithAppleInBrowser(props), props)}
    />
  );
}
