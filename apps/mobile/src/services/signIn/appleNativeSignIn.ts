import { AppleAuthenticationScope, signInAsync } from "expo-apple-authentication";

import type { SignInCredential } from "./types";

function isCancellation(error: unknown): boolean {
  return error instanceof Error && "code" in error && error.code === "ERR_REQUEST_CANCELED";
}

/** Opens Apple's sheet on iOS. Resolves to null when the user dismisses it. */
export async function signInWithAppleNatively(nonce: string): Promise<SignInCredential | null> {
  try {
    const { identityToken, authorizationCode, fullName } = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.FULL_NAME],
      nonce
    });
    if (!identityToken) throw new Error("Apple sign-in returned no identityToken");
    return {
      provider: "apple",
      identityToken,
      authorizationCode: authorizationCode ?? undefined,
      // Apple sends the name on the first authorization only.
      displayName: fullName?.givenName ?? undefined
    };
  } catch (error) {
    if (isCancellation(error)) return null;
    throw error;
  }
}
