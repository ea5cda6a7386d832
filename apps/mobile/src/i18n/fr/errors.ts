import type { errors as english } from "../en/errors";

export const errors: typeof english = {
  unknown: "Une erreur s’est produite. Veuillez réessayer.",
  server_unreachable: "Cochonnet est injoignable. Vérifiez votre connexion et réessayez.",
  account_suspended: "Un modérateur a suspendu votre compte. Contactez-nous depuis Compte et aide.",
  body_too_large: "Ce fichier est trop lourd pour être envoyé.",
  cannot_block_self: "Vous ne pouvez pas vous bloquer vous-même.",
  game_cancelled: "Cette partie a été annulée.",
  game_full: "La dernière place vient d’être prise.",
  game_not_found: "Cette partie n’existe plus.",
  game_past: "Cette partie a déjà commencé.",
  game_unavailable: "Vous ne pouvez pas rejoindre cette partie.",
  invalid_identity_token: "La connexion n’a pas abouti. Veuillez réessayer.",
  not_a_player: "Vous ne participez plus à cette partie.",
  not_announcer: "Seule la personne qui a annoncé ce concours peut le modifier.",
  not_enough_seats: "Il ne reste pas assez de places.",
  not_organizer: "Seul l’organisateur peut modifier cette partie.",
  organizer_cannot_leave: "Vous organisez cette partie : vous pouvez l’annuler, mais pas la quitter.",
  rate_limited: "Cela fait beaucoup d’un coup. Patientez une minute, puis réessayez.",
  tournament_cancelled: "Ce concours a été annulé.",
  tournament_not_found: "Ce concours n’existe plus.",
  tournament_past: "Ce concours a déjà commencé.",
  unauthorized: "Veuillez vous reconnecter.",
  user_not_found: "Cette personne n’a plus de compte.",
  validation_failed: "Certaines informations ne sont pas valides. Vérifiez-les et réessayez.",
  waitlist_full: "La liste d’attente est complète."
};
