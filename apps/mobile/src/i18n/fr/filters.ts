import type { filters as english } from "../en/filters";

export const filters: typeof english = {
  title: "Filtres",
  buttonWithCount: "Filtres actifs : {{count}}",
  reset: "Effacer",
  showResults_one: "Voir {{count}} résultat",
  showResults_other: "Voir {{count, number}} résultats",
  noResults: "Aucun résultat ici",
  counting: "Voir les résultats",
  kind: { title: "Afficher", all: "Tout", games: "Parties", tournaments: "Concours" },
  date: {
    title: "Quand",
    any: "Toutes les dates",
    today: "Aujourd’hui",
    weekend: "Week-end",
    custom: "Autres dates",
    first: "Du",
    last: "Au"
  },
  distance: {
    title: "Distance",
    titleWithOrigin: "Autour de {{origin}}",
    any: "Sans limite",
    maximum: "Distance maximale",
    needsOrigin: "Les distances se mesurent depuis un lieu enregistré ou depuis votre position.",
    chooseOrigin: "Choisir un lieu"
  },
  format: "Formule",
  role: {
    title: "Mon rôle",
    all: "Tous",
    organizing: "J’organise",
    joined: "Je joue",
    following: "Suivis",
    needsSignIn: "Pour choisir un rôle, il faudra vous connecter."
  },
  freeSeats: {
    chip: "Places libres",
    label: "Places libres uniquement",
    description: "Masquer les parties complètes"
  },
  category: "Catégorie du concours",
  approved: { label: "Validés uniquement", description: "Concours vérifiés par un modérateur" },
  poster: { label: "Avec une affiche" }
};
