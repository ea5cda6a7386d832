import { GoogleOneTapSignIn } from "react-native-nitro-google-signin";

import type { SignInCredential } from "./types";

/** Opens Google's account chooser on a phone. Resolves to null when the user dismisses it. */
export async function signInWithGoogle(nonce: string): Promise<SignInCredential | null> {
  const webClientId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;
  if (!webClientId) throw new Error("EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID is not set");
  GoogleOneTapSignIn.configure({
    webClientId,
    iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    nonce
  });
  await GoogleOneTapSignIn.checkPlayServices();
  // `signIn()` may restore an earlier token on iOS, which carries an earlier nonce.
  const { type, data } = await GoogleOneTapSignIn.presentExplicitSignIn();
  if (type === "cancelled") return null;
  if (!data) throw new Error(`Google sign-in returned no credential: type=${type}`);
  return { provider: "google", identityToken: data.idToken, displayName: data.user.givenName ?? undefined };
}
