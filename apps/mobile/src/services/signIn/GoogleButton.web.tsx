import { GoogleLogin, GoogleOAuthProvider } from "@react-oauth/google";
import { useState } from "react";
import { View } from "react-native";

import { getLanguage } from "@/i18n/locale";
import { createStyles, touchTarget, useTheme } from "@/theme";

import type { SignInButtonsProps } from "./types";

const MAX_BUTTON_WIDTH = 400;

/** Google Identity Services returns an identity token only through a button that it draws itself. */
export function GoogleButton({ nonce, onCredential, onError }: SignInButtonsProps) {
  const { isDark } = useTheme();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const clientId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;
  if (!clientId) return null;
  return (
    <View style={styles.container} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <GoogleOAuthProvider
        clientId={clientId}
        locale={getLanguage()}
        onScriptLoadError={() => onError(new Error("Google Identity Services failed to load"))}
      >
        {/* GoogleLogin reads `nonce` once, so a new nonce remounts it. */}
        <GoogleLogin
          key={nonce}
          nonce={nonce}
          text="continue_with"
          shape="pill"
          logo_alignment="center"
          theme={isDark ? "filled_black" : "outline"}
          width={Math.min(Math.floor(width), MAX_BUTTON_WIDTH)}
          onSuccess={({ credential }) =>
            credential && onCredential({ provider: "google", identityToken: credential })
          }
          onError={() => onError(new Error("Google sign-in returned no credential"))}
        />
      </GoogleOAuthProvider>
    </View>
  );
}

const useStyles = createStyles(() => ({
  container: { alignItems: "center", justifyContent: "center", minHeight: touchTarget.primary }
}));
