export const map = {
  searchPlaceholder: "Town or pitch",
  locate: "Show my position",
  zoomIn: "Zoom in",
  zoomOut: "Zoom out",
  failure: { title: "The map could not be loaded", hint: "The search and the list still work." },
  origin: { devicePosition: "you" },
  marker: {
    game_one: "Game at {{name}}, {{when}}, {{count}} seat free",
    game_other: "Game at {{name}}, {{when}}, {{count}} seats free",
    fullGame: "Game at {{name}}, {{when}}, full",
    tournament: "Tournament: {{name}}, {{when}}",
    group: "Group of {{counts}}"
  },
  count: {
    games_one: "{{count}} game",
    games_other: "{{count, number}} games",
    tournaments_one: "{{count}} tournament",
    tournaments_other: "{{count, number}} tournaments"
  },
  results: {
    loadingTitle: "Looking for games…",
    expand: "Show the whole list",
    collapse: "Show the map",
    samePitch: "At this pitch",
    within: "Within {{distance}} of {{origin}}",
    zoomTitle_one: "{{count}} is grouped on the map",
    zoomTitle_other: "{{count, number}} are grouped on the map",
    zoomMessage: "Zoom in or search for a town to list them.",
    emptyTitle: "No games here yet",
    emptyMessage: "Post the first one and players nearby will see it.",
    emptyAction: "Post the first game",
    filteredTitle: "Nothing matches here",
    noTournamentsTitle: "No tournaments found",
    filteredMessage: "Move the map, or loosen the filters.",
    filteredAction: "Clear filters",
    offlineTitle: "This area is not loaded",
    offlineMessage: "It will load by itself as soon as the connection is back.",
    errorTitle: "The games could not be loaded",
    errorMessage: "Something went wrong on our side. Please try again."
  },
  summary: {
    label: "Summary",
    details: "Details",
    onePlayer: "{{first}} is playing",
    twoPlayers: "{{first}} and {{second}} are playing",
    manyPlayers_one: "{{first}} and {{count}} other are playing",
    manyPlayers_other: "{{first}} and {{count}} others are playing"
  },
  post: {
    button: "Post",
    title: "What are you organizing?",
    game: "Post a game",
    gameDescription: "Find players for a friendly game",
    tournament: "Announce a tournament",
    tournamentDescription: "For your club, with its poster"
  },
  places: {
    chip: "Places",
    title: "Look around",
    myPosition: "My position",
    myPositionDescription: "It never leaves this device",
    selected: "Selected",
    add: "Save a place",
    addDescription: "Home, a campsite or your club",
    deniedTitle: "Your position is not available",
    deniedMessage: "Choose a saved place instead, or allow location in your settings.",
    openSettings: "Open settings"
  }
};
