FRENCH_NOTES = (
    "Tous niveaux bienvenus. J’apporte deux jeux de boules en plus.",
    "On joue en 13 points, la revanche si on a le temps.",
    "Rendez-vous sous les platanes, côté fontaine.",
    "Partie tranquille après le travail, apéro pour ceux qui veulent.",
    "Il nous manque un bon tireur !",
    "Terrain éclairé. En cas de pluie, on annule la veille.",
    "Débutants acceptés, on explique les règles sur place.",
    "",
)
ENGLISH_NOTES = (
    "All levels welcome. I’ll bring two spare sets of boules.",
    "Friendly game to 13, with a rematch if there’s time.",
    "Meet at the gravel courts by the main gate.",
    "",
)
FRENCH_CANCEL_REASON = "Orage annoncé, on remet ça la semaine prochaine."
ENGLISH_CANCEL_REASON = "Storm forecast. See you next week."
