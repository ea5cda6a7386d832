import type { account as english } from "../en/account";

export const account: typeof english = {
  title: "Compte et aide",
  profile: {
    signedInWith: "Connexion avec {{provider}}",
    providers: { apple: "Apple", google: "Google" },
    visitorTitle: "Vous naviguez sans compte",
    visitorMessage: "Connectez-vous pour rejoindre des parties, proposer les vôtres et suivre des concours."
  },
  displayName: {
    title: "Votre nom",
    label: "Nom affiché",
    hint: "Visible dans les parties que vous rejoignez. Un prénom suffit.",
    invalid: "Saisissez entre {{min}} et {{max}} caractères."
  },
  appearance: {
    title: "Apparence",
    theme: "Thème",
    themes: { light: "Clair", dark: "Sombre", system: "Système" },
    palette: "Couleur",
    palettes: {
      palette1: "Citron vert",
      palette2: "Azur",
      palette3: "Lavande",
      palette4: "Terre cuite",
      palette5: "Rose"
    }
  },
  reminder: {
    title: "Rappel avant une partie",
    leadTimes: { minutes15: "15 min", minutes60: "1 heure", minutes180: "3 heures" },
    webNote: "Les rappels ne sonnent que dans l’application mobile."
  },
  sound: { title: "Son", effects: "Effets", music: "Musique", off: "Coupé", level: "{{percent}} %" },
  privacy: { title: "Vie privée", blockedPlayers: "Joueurs bloqués" },
  support: { title: "Aide" },
  session: {
    title: "Votre compte",
    signOut: "Se déconnecter",
    signOutTitle: "Se déconnecter ?",
    signOutMessage:
      "Vous gardez vos places, mais les rappels s’arrêtent sur cet appareil jusqu’à votre prochaine connexion.",
    staySignedIn: "Annuler"
  },
  version: "Cochonnet {{version}}",
  deletion: {
    title: "Supprimer le compte",
    warning: "Cette action est définitive",
    warningMessage: "Le compte « {{name}} » est effacé aussitôt, sur tous les appareils.",
    consequencesTitle: "Ce qui se passe",
    consequences: {
      profile: "Votre nom, votre numéro de téléphone et vos affiches sont effacés.",
      organized: "Vos parties et concours à venir sont annulés, et les joueurs sont prévenus.",
      joined: "Vos places sont libérées et vos rappels s’arrêtent.",
      device: "Vos lieux enregistrés et vos réglages restent sur cet appareil."
    },
    confirmationLabel: "Tapez « SUPPRIMER » pour confirmer",
    submit: "Supprimer mon compte",
    signedOutTitle: "Connectez-vous pour supprimer votre compte",
    signedOutMessage: "Utilisez le même compte Apple ou Google que dans l’application.",
    doneTitle: "Votre compte est supprimé",
    doneMessage: "Merci d’avoir joué. La carte vous reste ouverte sans compte."
  },
  backToMap: "Retour à la carte",
  notFound: {
    title: "Cette page est hors jeu",
    message: "Le lien est peut-être incomplet, ou la page n’existe plus."
  },
  crash: {
    title: "Un problème est survenu",
    message: "Vos parties et vos réglages sont intacts. On rejoue la mène ?"
  }
};
