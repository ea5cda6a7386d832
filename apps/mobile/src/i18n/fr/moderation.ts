import type { moderation as english } from "../en/moderation";

export const moderation: typeof english = {
  report: {
    title: { game: "Signaler cette partie", tournament: "Signaler ce concours", user: "Signaler ce joueur" },
    message: "Un modérateur lit chaque signalement. La personne signalée n’en est pas informée.",
    reasonLabel: "Quel est le problème ?",
    reasons: {
      spam: "Spam ou publicité",
      offensive: "Contenu choquant",
      harassment: "Harcèlement",
      misleading: "Faux ou trompeur",
      other: "Autre chose"
    },
    reasonRequired: "Choisissez un motif.",
    commentLabel: "Précisions (facultatif)",
    send: "Envoyer le signalement",
    sent: "Merci. Un modérateur va s’en occuper."
  },
  block: {
    action: "Bloquer {{name}}",
    title: "Bloquer {{name}} ?",
    message:
      "Vous ne verrez plus ses parties, et cette personne ne pourra plus rejoindre les vôtres. Vous pourrez la débloquer dans Compte et aide.",
    confirm: "Bloquer",
    done: "Vous avez bloqué {{name}}"
  },
  blockedPlayers: {
    title: "Joueurs bloqués",
    explanation: "Vous ne voyez pas les parties de ces joueurs, et ils ne peuvent pas rejoindre les vôtres.",
    emptyTitle: "Vous n’avez bloqué personne",
    emptyMessage: "Pour bloquer quelqu’un, touchez son nom dans la liste des joueurs d’une partie.",
    signedOutTitle: "Connectez-vous pour voir les joueurs bloqués",
    unblock: "Débloquer",
    unblocked: "Vous avez débloqué {{name}}"
  }
};
