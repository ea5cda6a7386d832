import type { games as english } from "../en/games";

export const games: typeof english = {
  kind: "Partie",
  seats: {
    free_one: "{{count}} place libre",
    free_other: "{{count}} places libres",
    full: "Complet",
    taken: "Places prises : {{takenSeats}} sur {{totalPlayers}}"
  },
  join: {
    seat: { long: "Rejoindre la partie", short: "Rejoindre" },
    waitlist: { long: "Rejoindre la liste d’attente", short: "Liste d’attente" }
  },
  state: {
    organizing: "Vous organisez",
    joined: "Vous jouez",
    waiting: "N° {{position}} en attente",
    cancelled: "Annulée",
    past: "Déjà commencée"
  },
  ended: {
    cancelledTitle: "Cette partie est annulée",
    pastTitle: "L’heure de début est passée",
    pastMessage: "Il n’est plus possible de rejoindre cette partie."
  },
  findAnother: "Trouver une autre partie",
  notes: "Précisions",
  notFound: "Cette partie n’est pas disponible",
  players: {
    title: "Joueurs",
    organizer: "Organise",
    you: "Vous",
    guest: "Invité",
    guestOf: "avec {{name}}",
    free: "Libre",
    takeSeat: "Prendre une place libre",
    seatGuest: "Donner une place libre à un invité",
    none: "Il n’y a plus personne dans cette partie."
  },
  guests: {
    add: "Amener des invités",
    change: "Modifier mes invités",
    label: "Invités",
    message: "Vos invités n’ont pas besoin de compte. Chacun prend une place, et repart si vous partez.",
    seatsLeft_one: "Il reste {{count}} place",
    seatsLeft_other: "Il reste {{count}} places",
    noSeatLeft: "Plus de place libre"
  },
  waitlist: {
    count_one: "{{count}} personne en attente",
    count_other: "{{count}} personnes en attente",
    empty: "Personne n’attend pour l’instant",
    rule: "Une place libérée revient au premier de la liste. Dans les deux dernières heures, elle revient au plus rapide."
  },
  leave: {
    action: "Quitter",
    seat: {
      title: "Quitter cette partie ?",
      message: "Votre place ira à un autre joueur, comme celles de vos éventuels invités.",
      confirm: "Quitter la partie"
    },
    waitlist: {
      title: "Quitter la liste d’attente ?",
      message: "Vous perdrez votre rang.",
      confirm: "Quitter la liste"
    },
    dismiss: "Rester"
  },
  cancel: {
    action: "Annuler",
    title: "Annuler cette partie ?",
    message: "Les joueurs seront prévenus. L’annulation est définitive.",
    confirm: "Oui, annuler",
    dismiss: "Garder la partie"
  },
  remove: {
    action: "Retirer de la partie",
    title: "Retirer {{name}} ?",
    message:
      "Nous préviendrons {{name}}, qui ne pourra plus rejoindre cette partie. Ses invités éventuels partent aussi.",
    confirm: "Retirer",
    dismiss: "Garder dans la partie"
  },
  detail: {
    options: "Plus d’options",
    distanceFrom: "À {{distance}} de {{origin}}",
    addToCalendar: "Ajouter au calendrier",
    calendarDenied: "Autorisez Cochonnet à utiliser le calendrier dans les réglages du téléphone.",
    postAgain: "Publier à nouveau",
    postAgainHint: "Mêmes informations, nouvelle date",
    reasonLabel: "Motif (facultatif)",
    reasonPlaceholder: "Pluie, terrain fermé…",
    reason: "« {{reason}} »",
    noReason: "Aucun motif n’a été donné.",
    notFoundMessage: "L’annonce a peut-être été retirée, ou le lien est incomplet.",
    openMap: "Ouvrir la carte",
    noAppForLink: "Aucune application de cet appareil ne peut ouvrir ce lien."
  }
};
