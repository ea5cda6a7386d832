import { openAuthSessionAsync } from "expo-web-browser";
import { Platform } from "react-native";

import type { SignInButtonsProps, SignInCredential } from "./types";

/**
 * Signs in with Apple on Android and the web. Apple posts its answer to our server, which redirects to a
 * fixed address with the result in the fragment. Resolves to null when the user dismisses the window.
 */
export async function signInWithAppleInBrowser({
  apiUrl,
  webUrl,
  nonce
}: Pick<SignInButtonsProps, "apiUrl" | "webUrl" | "nonce">): Promise<SignInCredential | null> {
  const isWeb = Platform.OS === "web";
  const query = new URLSearchParams({ target: isWeb ? "web" : "android", nonce });
  const redirectUrl = isWeb ? `${webUrl}/apple-sign-in` : "cochonnet://apple-sign-in";
  const result = await openAuthSessionAsync(`${apiUrl}/auth/apple/start?${query.toString()}`, redirectUrl);
  if (result.type !== "success") return null;

  const fields = new URLSearchParams(new URL(result.url).hash.slice(1));
  if (fields.get("error") === "cancelled") return null;
  const identityToken = fields.get("identityToken");
  if (!identityToken)
    throw new Error(`Apple sign-in returned no identityToken: error=${fields.get("error")}`);
  // Any app can open the redirect address, so an answer to another attempt is refused.
  if (fields.get("nonce") !== nonce) throw new Error("Apple sign-in returned the nonce of another attempt");
  return {
    provider: "apple",
    identityToken,
    authorizationCode: fields.get("authorizationCode") || undefined,
    displayName: fields.get("displayName") || undefined
  };
}
