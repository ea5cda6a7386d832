import type { places as english } from "../en/places";

export const places: typeof english = {
  title: "Lieux",
  add: "Ajouter un lieu",
  addHint: "Vous pouvez aussi faire un appui long sur la carte.",
  privacy: "Vos lieux restent sur cet appareil.",
  emptyTitle: "Gardez un œil sur vos coins préférés",
  emptyMessage:
    "Enregistrez votre maison, votre club ou votre camping, et voyez d’un coup d’œil les parties alentour.",
  edit: "Modifier {{label}}",
  deleted: "Lieu supprimé : {{label}}",
  saved: "Lieu enregistré : {{label}}",
  gameCount_zero: "Aucune partie à moins de {{distance}}",
  gameCount_one: "{{count}} partie à moins de {{distance}}",
  gameCount_other: "{{count}} parties à moins de {{distance}}",
  countUnavailable: "Parties non chargées",
  form: {
    addTitle: "Enregistrer ce lieu",
    editTitle: "Modifier le lieu",
    label: "Nom",
    labelRequired: "Donnez un nom à ce lieu.",
    address: "Adresse",
    near: "Près de {{town}}",
    delete: "Supprimer le lieu"
  },
  suggestions: { home: "Maison", club: "Club", campsite: "Camping", work: "Travail" }
};
