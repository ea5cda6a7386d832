import type { common as english } from "../en/common";

export const common: typeof english = {
  appName: "Cochonnet",
  loading: "Chargement",
  loadFailed: "Le chargement a échoué",
  tabs: {
    label: "Menu principal",
    map: "Carte",
    agenda: "Agenda",
    agendaWithChanges: "Agenda, avec des changements",
    places: "Lieux",
    account: "Compte"
  },
  actions: {
    back: "Retour",
    cancel: "Annuler",
    close: "Fermer",
    delete: "Supprimer",
    directions: "Itinéraire",
    done: "Terminé",
    edit: "Modifier",
    retry: "Réessayer",
    save: "Enregistrer",
    share: "Partager",
    signIn: "Se connecter",
    undo: "Annuler"
  },
  stepper: { decrease: "{{label}} : un de moins", increase: "{{label}} : un de plus" },
  offline: {
    title: "Hors ligne",
    message: "Dernières données chargées.",
    stateTitle: "Vous êtes hors ligne",
    stateMessage: "Le chargement reprendra tout seul dès le retour de la connexion.",
    actionDisabled: "Vous êtes hors ligne. Il faut du réseau pour continuer."
  },
  format: {
    singles: "Tête-à-tête",
    doubles: "Doublette",
    triples: "Triplette",
    melee: "Mêlée",
    other: "Autre"
  },
  category: {
    open: "Ouvert à tous",
    women: "Féminin",
    veterans: "Vétérans",
    youth: "Jeunes",
    mixed: "Mixte",
    other: "Autre"
  },
  entryFee: { free: "Gratuit", team: "{{amount}} / équipe", player: "{{amount}} / joueur" },
  date: {
    today: "Aujourd’hui",
    tomorrow: "Demain",
    yesterday: "Hier",
    inMinutes_one: "Dans {{count}} minute",
    inMinutes_other: "Dans {{count}} minutes",
    inHours_one: "Dans {{count}} heure",
    inHours_other: "Dans {{count}} heures",
    inDays_one: "Dans {{count}} jour",
    inDays_other: "Dans {{count}} jours",
    pitchTimeZone: "Heure locale du terrain (UTC{{offset}})"
  }
};
