import type { ads as english } from "../en/ads";

export const ads: typeof english = {
  label: "Pub",
  ownBanner: {
    title: "Plus on est, plus on joue",
    body: "Parlez de Cochonnet au club",
    invitation: "Trouvez une partie de pétanque près de chez vous sur Cochonnet : {{url}}",
    invitationCopied: "Invitation copiée"
  },
  choices: {
    title: "Choix publicitaires",
    introduction: "Cochonnet est gratuit, sans aucun achat. Un petit bandeau le finance.",
    toggle: "Publicités personnalisées",
    status: {
      unknown: "Vous n’avez pas encore choisi : elles sont désactivées.",
      granted: "Acceptées",
      declined: "Refusées"
    },
    grantedTitle: "Si vous acceptez",
    grantedMessage:
      "Nos partenaires choisissent les publicités. Ils voient votre adresse IP, votre langue et votre type d’appareil, jamais votre position.",
    declinedTitle: "Si vous refusez",
    declinedMessage: "Le bandeau ne présente que nos propres applications, sans régie ni suivi.",
    partners: "Partenaires publicitaires",
    partnerPolicy: "Sa politique de confidentialité",
    noPartners: "Nous n’avons aucun partenaire pour le moment : le bandeau ne présente que nos applications."
  }
};
