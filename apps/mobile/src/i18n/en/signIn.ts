export const signIn = {
  title: "Sign in",
  heading: "Ready to play?",
  message: "Sign in with one tap to join games, post your own and follow tournaments.",
  continueWithApple: "Continue with Apple",
  continueWithGoogle: "Continue with Google",
  signingIn: "Signing you in…",
  providerFailed: "Sign-in did not go through. Please try again.",
  offline: "You are offline. Reconnect to sign in.",
  privacyNote: "Players see only your display name. We never keep your email address.",
  name: {
    title: "What should we call you?",
    message: "So that the other players know who to look for on the pitch.",
    submit: "Continue"
  }
};
