import type { map as english } from "../en/map";

export const map: typeof english = {
  searchPlaceholder: "Ville ou terrain",
  locate: "Afficher ma position",
  zoomIn: "Zoomer",
  zoomOut: "Dézoomer",
  failure: {
    title: "La carte n’a pas pu être chargée",
    hint: "La recherche et la liste restent disponibles."
  },
  origin: { devicePosition: "vous" },
  marker: {
    game_one: "Partie : {{name}}, {{when}}, {{count}} place libre",
    game_other: "Partie : {{name}}, {{when}}, {{count}} places libres",
    fullGame: "Partie : {{name}}, {{when}}, complet",
    tournament: "Concours : {{name}}, {{when}}",
    group: "Groupe de {{counts}}"
  },
  count: {
    games_one: "{{count}} partie",
    games_other: "{{count, number}} parties",
    tournaments_one: "{{count}} concours",
    tournaments_other: "{{count, number}} concours"
  },
  results: {
    loadingTitle: "Recherche des parties…",
    expand: "Afficher toute la liste",
    collapse: "Afficher la carte",
    samePitch: "Sur ce terrain",
    within: "À moins de {{distance}} de {{origin}}",
    zoomTitle_one: "{{count}} résultat est groupé sur la carte",
    zoomTitle_other: "{{count, number}} résultats sont groupés sur la carte",
    zoomMessage: "Zoomez ou cherchez une ville pour les afficher.",
    emptyTitle: "Pas encore de partie ici",
    emptyMessage: "Proposez la première : les joueurs du coin la verront.",
    emptyAction: "Proposer une partie",
    filteredTitle: "Aucun résultat ici",
    noTournamentsTitle: "Aucun concours trouvé",
    filteredMessage: "Déplacez la carte ou élargissez les filtres.",
    filteredAction: "Effacer les filtres",
    offlineTitle: "Cette zone n’est pas chargée",
    offlineMessage: "Elle s’affichera toute seule dès le retour de la connexion.",
    errorTitle: "Chargement impossible",
    errorMessage: "Un problème est survenu de notre côté. Veuillez réessayer."
  },
  summary: {
    label: "Résumé",
    details: "Détails",
    onePlayer: "{{first}} joue",
    twoPlayers: "{{first}} et {{second}} jouent",
    manyPlayers_one: "{{first}} et {{count}} autre jouent",
    manyPlayers_other: "{{first}} et {{count}} autres jouent"
  },
  post: {
    button: "Publier",
    title: "Qu’organisez-vous ?",
    game: "Proposer une partie",
    gameDescription: "Trouvez des joueurs pour une partie amicale",
    tournament: "Annoncer un concours",
    tournamentDescription: "Pour votre club, avec son affiche"
  },
  places: {
    chip: "Lieux",
    title: "Chercher autour de",
    myPosition: "Ma position",
    myPositionDescription: "Elle ne quitte jamais cet appareil",
    selected: "Sélectionné",
    add: "Enregistrer un lieu",
    addDescription: "Votre maison, un camping ou votre club",
    deniedTitle: "Votre position n’est pas disponible",
    deniedMessage: "Choisissez un lieu enregistré, ou autorisez la localisation dans vos réglages.",
    openSettings: "Ouvrir les réglages"
  }
};
