import type { search as english } from "../en/search";

export const search: typeof english = {
  inputLabel: "Rechercher un lieu",
  placeholder: "Ville ou terrain",
  clearText: "Effacer le texte",
  recent: "Récents",
  clearRecent: "Effacer",
  promptTitle: "Où voulez-vous jouer ?",
  promptMessage: "Saisissez une ville, un terrain ou une adresse, partout dans le monde.",
  noResultTitle: "Aucun résultat pour « {{text}} »",
  noResultMessage: "Vérifiez l’orthographe, ou essayez la ville la plus proche.",
  offline: "Vous êtes hors ligne. La recherche reprendra au retour de la connexion."
};
