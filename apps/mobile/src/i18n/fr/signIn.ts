import type { signIn as english } from "../en/signIn";

export const signIn: typeof english = {
  title: "Connexion",
  heading: "On fait une partie ?",
  message:
    "Connectez-vous d’un geste pour rejoindre des parties, proposer les vôtres et suivre des concours.",
  continueWithApple: "Continuer avec Apple",
  continueWithGoogle: "Continuer avec Google",
  signingIn: "Connexion en cours…",
  providerFailed: "La connexion n’a pas abouti. Veuillez réessayer.",
  offline: "Vous êtes hors ligne. Retrouvez du réseau pour vous connecter.",
  privacyNote:
    "Les joueurs ne voient que votre nom affiché. Nous ne conservons jamais votre adresse électronique.",
  name: {
    title: "Comment vous appelle-t-on ?",
    message: "Pour que les autres joueurs sachent qui chercher sur le terrain.",
    submit: "Continuer"
  }
};
