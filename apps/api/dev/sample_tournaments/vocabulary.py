"""The invented texts of the sample tournaments."""

from cochonnet.core.play_format import PlayFormat
from cochonnet.modules.tournaments.enums import EntryFeeUnit, TournamentCategory

# Winter, spring, summer, autumn.
SEASONAL_NAMES = (
    ("Grand Prix d’hiver", "Concours des Givrés", "Challenge du Vin chaud", "Trophée des Frimas"),
    ("Grand Prix de printemps", "Concours des Lilas", "Challenge des Beaux Jours", "Trophée des Cerisiers"),
    ("Grand Prix d’été", "Concours de la fête votive", "Challenge des Cigales", "Trophée des Estivants"),
    ("Grand Prix d’automne", "Concours des Vendanges", "Challenge de la Châtaigne", "Trophée des Cèpes"),
)
YEAR_ROUND_NAMES = (
    *("Challenge des Platanes", "Trophée du Petit Bouchon", "Grand Prix de la Ville", "Coupe de l’Amitié"),
    *("Challenge du Carreau", "Prix des Commerçants", "Coupe du Président", "Trophée des Pointeurs"),
    *("Souvenir Tonton Félix", "Open de la Boule d’Or", "Concours des Bénévoles", "Challenge du Biberon"),
)
CLUB_NAMES = (
    *("La Boule joyeuse", "Amicale des Pieds tanqués", "Les Amis du Bouchon", "La Boule des Tilleuls"),
    *("Le Carreau d’Argent", "Cercle de la Belle Mène", "La Fanny des Remparts", "La Boule du Vieux Pont"),
)
PITCH_NAMES = (
    *("Boulodrome municipal", "Boulodrome des Tilleuls", "Clos des Platanes", "Place du Champ de Foire"),
    *("Boulodrome du Stade", "Esplanade des Marronniers", "Boulodrome du Parc"),
)
DESCRIPTIONS = (
    "Inscriptions sur place 30 minutes avant le jet du but. Buvette et petite restauration toute la journée.",
    "Quatre parties assurées, un lot pour chaque équipe. Débutants bienvenus, boules prêtées sur demande.",
    "Poules puis élimination directe, avec une consolante. Limité à 64 équipes : pensez à réserver.",
    "Terrains couverts en cas de pluie. Remise des prix et verre de l’amitié après la finale.",
)

# The ranges that the French regulator, Arcep, reserves for fiction.
FICTIONAL_PHONE_PREFIXES = ("+3319900", "+3326191", "+3335301", "+3346571", "+3353649", "+3363998")

FORMAT_LABELS = {
    PlayFormat.SINGLES: "Tête-à-tête",
    PlayFormat.DOUBLES: "Doublettes",
    PlayFormat.TRIPLES: "Triplettes",
    PlayFormat.MELEE: "Mêlée",
}
CATEGORY_LABELS = {
    TournamentCategory.OPEN: "Ouvert à tous",
    TournamentCategory.VETERANS: "Vétérans",
    TournamentCategory.MIXED: "Mixte",
    TournamentCategory.WOMEN: "Féminin",
    TournamentCategory.YOUTH: "Jeunes",
}
FEE_UNIT_LABELS = {EntryFeeUnit.TEAM: "par équipe", EntryFeeUnit.PLAYER: "par joueur"}
