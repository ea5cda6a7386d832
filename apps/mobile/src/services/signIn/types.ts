export type SignInProvider = "apple" | "google";

/** What a provider returns, in the shape that `POST /auth/session` takes. */
export interface SignInCredential {
  provider: SignInProvider;
  identityToken: string;
  displayName?: string;
  authorizationCode?: string;
}

export interface SignInButtonsProps {
  apiUrl: string;
  webUrl: string;
  /** The identity token must carry it. It is fetched ahead, because a popup must open within the tap. */
  nonce: string;
  onCredential: (credential: SignInCredential) => void;
  /** Not called when the user dismisses the provider's window. */
  onError: (error: unknown) => void;
}
