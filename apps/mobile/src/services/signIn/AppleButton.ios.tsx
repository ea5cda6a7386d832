import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType
} from "expo-apple-authentication";

import { createStyles, radius, touchTarget, useTheme } from "@/theme";

import { signInWithAppleNatively } from "./appleNativeSignIn";
import { reportSignInResult } from "./reportSignInResult";
import type { SignInButtonsProps } from "./types";

/** The system draws and translates this button. */
export function AppleButton(props: SignInButtonsProps) {
  const { isDark } = useTheme();
  const styles = useStyles();
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={isDark ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK}
      cornerRadius={radius.lg}
      style={styles.button}
      onPress={() => reportSignInResult(signInWithAppleNatively(props.nonce), props)}
    />
  );
}

const useStyles = createStyles(() => ({ button: { width: "100%", height: touchTarget.primary } }));
