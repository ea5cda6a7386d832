import type { help as english } from "../en/help";

export const help: typeof english = {
  contact: { title: "Nous écrire", subject: "Cochonnet {{version}}" },
  questions: {
    title: "Mode d’emploi",
    items: [
      {
        title: "Que signifient les repères ?",
        text: "Un rond est une partie, et son chiffre indique les places libres. Un rond gris est une partie complète. Une coupe ou une affiche est un concours. Un carré en regroupe plusieurs : touchez-le pour vous rapprocher."
      },
      {
        title: "Comment rejoindre une partie ?",
        text: "Touchez son repère, puis Rejoindre. La première fois, vous vous connectez avec Apple ou Google. Vous pouvez ensuite ajouter des invités qui n’ont pas de compte. En cas d’empêchement, quittez la partie pour libérer votre place."
      },
      {
        title: "La partie est complète. Que faire ?",
        text: "Inscrivez-vous sur la liste d’attente. Quand une place se libère, la première personne de la liste l’obtient et en est prévenue. Dans les deux dernières heures, une place libérée s’ouvre à tout le monde."
      },
      {
        title: "Comment proposer une partie ?",
        text: "Sur la carte, touchez Publier, puis choisissez le terrain, l’heure et la formule. Une partie commence dans 15 minutes au plus tôt et peut se répéter jusqu’à 12 semaines. Si vous la déplacez ou l’annulez, les joueurs sont prévenus."
      },
      {
        title: "Comment annoncer le concours de mon club ?",
        text: "Touchez Publier, choisissez un concours et ajoutez son affiche. Vous pouvez aussi importer toute une saison depuis un tableur. Le numéro de téléphone indiqué est public. La mention Validé apparaît après vérification par un modérateur."
      },
      {
        title: "Pourquoi n’ai-je pas reçu de rappel ?",
        text: "Les rappels viennent de l’application mobile, si les notifications sont autorisées. Sur Android, autorisez aussi « Alarmes et rappels », sinon ils peuvent arriver en retard. Aucun rappel ne sonne pour une partie rejointe juste avant son début."
      },
      {
        title: "Et sans réseau ?",
        text: "Vous voyez toujours votre agenda et les derniers repères chargés, et les rappels sonnent. Il faut du réseau pour rejoindre, proposer ou suivre."
      },
      {
        title: "Quelqu’un se comporte mal",
        text: "Ouvrez la partie ou le concours et choisissez Signaler dans ses options : un modérateur est prévenu. Vous pouvez aussi bloquer un joueur : ses parties disparaissent et il ne peut plus rejoindre les vôtres."
      }
    ]
  },
  privacy: {
    title: "Politique de confidentialité",
    summaryTitle: "Votre position reste sur votre appareil",
    summary:
      "Nous ne la recevons jamais, pas plus que vos lieux enregistrés. Nous ne vendons aucune donnée et ne mesurons pas l’audience.",
    items: [
      {
        title: "Consulter la carte",
        text: "Aucun compte n’est nécessaire. Pour charger les parties, l’application envoie la zone affichée, par carrés d’environ 5 km ou plus, et le texte que vous recherchez. Nos journaux ne conservent ni l’un ni l’autre, ni votre adresse IP. Faute d’autre point de départ, notre propre serveur estime votre région d’après votre adresse IP et n’en garde rien."
      },
      {
        title: "Votre compte",
        text: "Pour fournir le service, nous conservons votre nom affiché, l’identifiant que nous donne Apple ou Google, vos sessions, ainsi que le jeton de notification et la langue de votre téléphone. Pour Apple, nous gardons aussi un jeton chiffré, afin de dissocier votre compte à sa suppression. Nous ne conservons jamais votre adresse e-mail."
      },
      {
        title: "Ce que tout le monde peut voir",
        text: "Les parties et concours que vous publiez, avec leur terrain, leurs notes, leur affiche et le téléphone de l’organisateur, ainsi que votre nom affiché dans les parties que vous rejoignez. Les données de localisation sont retirées des affiches. Les personnes qui suivent un concours sont comptées, jamais nommées."
      },
      {
        title: "Signalements et blocages",
        text: "Nous conservons les joueurs que vous bloquez et les signalements que vous envoyez, pour la sécurité du service. Les signalements sont transmis à notre modérateur. Pour limiter les abus, les requêtes sont comptées pendant une courte durée."
      },
      {
        title: "Ce qui reste sur votre appareil",
        text: "Votre position, vos lieux enregistrés, vos recherches récentes, vos filtres, vos réglages, vos rappels et la copie de la carte et de l’agenda qui sert hors ligne."
      },
      {
        title: "Publicité",
        text: "Avec votre accord seulement, l’application demande un bandeau à nos partenaires publicitaires. Ils voient alors votre adresse IP, votre langue et votre type d’appareil, jamais votre position ni votre compte. Vous pouvez retirer votre accord à tout moment dans Choix publicitaires, où ils sont nommés."
      },
      {
        title: "Autres sociétés",
        text: "Google dessine la carte : il voit donc votre adresse IP et la zone affichée. Apple ou Google assure votre connexion et achemine les notifications vers votre téléphone. Leurs propres politiques de confidentialité s’appliquent."
      },
      {
        title: "Suppression de vos données et vos droits",
        text: "Nous conservons votre compte jusqu’à ce que vous le supprimiez dans Compte et aide, dans l’application ou sur le web. Votre nom, votre téléphone et vos affiches sont alors effacés, et ce que vous organisez est annulé. Pour consulter, rectifier ou récupérer vos données, ou vous opposer à leur usage, écrivez-nous. Vous pouvez aussi saisir votre autorité de protection des données, la CNIL en France."
      }
    ]
  },
  credits: {
    title: "Crédits",
    introduction:
      "Cochonnet repose sur des données ouvertes et des logiciels libres. Merci à celles et ceux qui les font.",
    geoNames: "Communes et leurs noms, CC BY 4.0",
    timeZones: "Fuseaux horaires, © les contributeurs d’OpenStreetMap, ODbL",
    ipGeolocation: "Région approximative d’une adresse IP, CC BY 4.0",
    googleMaps: "Carte et données cartographiques",
    manrope: "Police de caractères, SIL Open Font License",
    ionicons: "Icônes, licence MIT"
  }
};
