import type { welcome as english } from "../en/welcome";

export const welcome: typeof english = {
  next: "Suivant",
  skip: "Passer",
  progress: "Écran {{position}} sur {{total}}",
  cards: {
    games: {
      title: "Trouvez une partie, où que vous soyez",
      message:
        "Chaque rond sur la carte est une partie qui cherche des joueurs. Le chiffre indique les places libres."
    },
    tournaments: {
      title: "Suivez les concours des clubs",
      message: "Une coupe signale un concours. Voyez son affiche et suivez-le dans votre agenda."
    },
    post: {
      title: "Pas de partie ? Lancez la première",
      message: "Choisissez un terrain et une heure. On vous rejoint d’un geste, et chacun reçoit un rappel."
    }
  },
  poster: { title: "GRAND PRIX", subtitle: "TRIPLETTE · 14 H" },
  consent: {
    title: "Autoriser les publicités personnalisées ?",
    partners: "Nos partenaires : {{names}}.",
    changeLater: "Vous pouvez changer d’avis à tout moment dans Compte et aide.",
    accept: "Accepter",
    decline: "Refuser"
  },
  location: {
    title: "Voyez les parties autour de vous",
    message:
      "Votre position centre la carte et donne les distances. Elle reste sur cet appareil et ne nous est jamais envoyée.",
    allow: "Utiliser ma position",
    continue: "Continuer",
    notNow: "Plus tard"
  }
};
