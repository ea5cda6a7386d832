import type { errors as english } from "../en/errors";

export const errors: typeof english = {
  unknown: "Une erreur s’est produite. Veuillez réessayer.",
  server_unreachable: "Cochonnet est injoignable. Vérifiez votre connexion et réessayez.",
  game_full: "La partie vient de se remplir."
};
