import type { agenda as english } from "../en/agenda";

export const agenda: typeof english = {
  title: "Agenda",
  periodLabel: "Période",
  periods: { upcoming: "À venir", past: "Passés" },
  empty: "Rien de prévu pour l’instant — trouvez une partie sur la carte.",
  openMap: "Ouvrir la carte",
  pastEmptyTitle: "Pas encore de partie passée",
  pastEmptyMessage: "Vos parties et concours arrivent ici dès qu’ils commencent.",
  signedOutTitle: "Toutes vos parties au même endroit",
  signedOutMessage:
    "Connectez-vous pour retrouver les parties et concours que vous organisez, rejoignez ou suivez.",
  cancelled: "Annulé",
  localTime: "Heure locale",
  roles: {
    organizing: "Vous organisez",
    joined: "Vous jouez",
    waiting: "N° {{position}} en attente",
    following: "Suivi",
    removed: "Place retirée"
  },
  changes: {
    cancelled: "Annulé par l’organisateur",
    removed: "L’organisateur a retiré votre place",
    time_changed: "Nouvel horaire",
    pitch_changed: "Nouveau terrain",
    promoted: "Vous avez une place",
    seat_available: "Une place est libre : faites vite"
  },
  changedCount_one: "Un de vos rendez-vous a changé.",
  changedCount_other: "{{count}} de vos rendez-vous ont changé.",
  markSeen: "C’est noté",
  reminders: {
    channelName: "Rappels",
    gameTitle: "Pétanque à {{time}} : {{name}}",
    tournamentTitle: "{{name}} commence à {{time}}",
    onPhone: "Les rappels arrivent sur l’application mobile.",
    off: "Les rappels sont désactivés, car les notifications ne sont pas autorisées.",
    turnOn: "Activer les rappels",
    inexact: "Android peut retarder les rappels si vous n’autorisez pas « Alarmes et rappels ».",
    allowExact: "Ouvrir le réglage"
  }
};
