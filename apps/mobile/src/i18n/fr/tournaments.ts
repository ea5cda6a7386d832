import type { tournaments as english } from "../en/tournaments";

export const tournaments: typeof english = {
  kind: "Concours",
  approved: "Validé",
  licenceRequired: "Licence obligatoire",
  facts: { format: "Formule", category: "Catégorie", entryFee: "Engagement" },
  hostedBy: "Par {{clubName}}",
  callOrganizer: "Appeler l’organisateur",
  followers_one: "{{count}} personne suit ce concours",
  followers_other: "{{count}} personnes suivent ce concours",
  about: "Informations",
  notFound: "Ce concours n’est pas disponible",
  findAnother: "Trouver un autre concours",
  follow: {
    action: "Suivre",
    undo: "Ne plus suivre",
    noticeTitle: "Dans votre agenda",
    noticeMessage: "Suivre n’inscrit pas votre équipe : l’inscription se fait auprès de l’organisateur."
  },
  state: {
    organizing: "Vous organisez",
    following: "Suivi",
    cancelled: "Annulé",
    past: "Déjà commencé"
  },
  ended: {
    cancelledTitle: "Ce concours est annulé",
    pastTitle: "L’heure de début est passée",
    pastMessage: "Il n’est plus possible de suivre ce concours."
  },
  cancel: {
    action: "Annuler",
    title: "Annuler ce concours ?",
    message: "Les personnes qui le suivent seront prévenues. L’annulation est définitive.",
    confirm: "Oui, annuler",
    dismiss: "Garder le concours"
  },
  poster: {
    open: "Voir l’affiche en plein écran",
    label: "Affiche : {{name}}",
    zoomIn: "Agrandir",
    zoomOut: "Réduire"
  }
};
