export const welcome = {
  next: "Next",
  skip: "Skip",
  progress: "Card {{position}} of {{total}}",
  cards: {
    games: {
      title: "Find a game, wherever you are",
      message: "Each circle on the map is a game looking for players. The number is its free seats."
    },
    tournaments: {
      title: "Follow the club tournaments",
      message: "A trophy marks a tournament. See its poster, and follow it in your agenda."
    },
    post: {
      title: "No game nearby? Post the first",
      message: "Pick a pitch and a time. Players join in one tap, and everyone gets a reminder."
    }
  },
  poster: { title: "GRAND PRIX", subtitle: "TRIPLES · 14:00" },
  consent: {
    title: "Allow personalized ads?",
    partners: "Our partners: {{names}}.",
    changeLater: "You can change this at any time in Account and help.",
    accept: "Accept",
    decline: "Decline"
  },
  location: {
    title: "See the games around you",
    message:
      "Your position centres the map and gives distances. It stays on this device and is never sent to us.",
    allow: "Use my location",
    continue: "Continue",
    notNow: "Not now"
  }
};
