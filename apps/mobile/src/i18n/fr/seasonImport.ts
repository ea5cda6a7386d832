import type { seasonImport as english } from "../en/seasonImport";

export const seasonImport: typeof english = {
  title: "Importer une saison",
  introduction:
    "Une ligne par concours, avec sa date, son heure, son nom, sa formule et son engagement. Vous vérifiez tout avant l’annonce.",
  file: {
    section: "Fichier",
    choose: "Choisir un fichier CSV ou Excel",
    limits: "500 lignes et 1 Mo au plus",
    template: "Télécharger le modèle"
  },
  submit: "Vérifier le fichier",
  preview: {
    title: "Vérifier la saison",
    valid_one: "{{count}} prêt",
    valid_other: "{{count}} prêts",
    duplicate_one: "{{count}} déjà annoncé",
    duplicate_other: "{{count}} déjà annoncés",
    invalid_one: "{{count}} à corriger",
    invalid_other: "{{count}} à corriger",
    invalidHint:
      "Les lignes en erreur sont écartées. Corrigez-les puis réimportez le fichier : rien n’est annoncé deux fois.",
    ignoredColumns: "Colonnes non importées : {{columns}}",
    dateOrder: "Dans ce fichier, 05/06 signifie",
    day_first: "5 juin",
    month_first: "6 mai",
    row: "Ligne {{rowNumber}}",
    alreadyAnnounced: "Déjà annoncé",
    submit_zero: "Rien à annoncer",
    submit_one: "Annoncer {{count}} concours",
    submit_other: "Annoncer {{count}} concours"
  },
  result: {
    title_zero: "Aucun nouveau concours",
    title_one: "{{count}} concours annoncé",
    title_other: "{{count}} concours annoncés",
    message:
      "Votre saison est sur la carte et dans votre agenda. Modifiez un concours pour ajouter son affiche.",
    invalid_one: "{{count}} ligne a été écartée. Corrigez-la puis réimportez le fichier.",
    invalid_other: "{{count}} lignes ont été écartées. Corrigez-les puis réimportez le fichier.",
    openAgenda: "Voir mon agenda"
  },
  columns: {
    date: "Date",
    time: "Heure",
    name: "Concours",
    format: "Formule",
    category: "Catégorie",
    entryFee: "Engagement",
    entryFeeUnit: "Unité",
    description: "Description"
  },
  problem: "{{column}} : {{message}}",
  problems: {
    missing: "cette case est vide.",
    ambiguous: "« {{value}} » peut se lire de deux façons.",
    ambiguousDate: "dans « {{value}} », le jour et le mois semblent inversés. Écrivez le mois en lettres.",
    too_long: "ce texte est trop long.",
    year_missing: "il manque l’année dans « {{value}} ».",
    weekday_mismatch: "dans « {{value}} », le jour de la semaine ne correspond pas à la date.",
    start_too_soon: "« {{value}} » est passé, ou dans moins de 15 minutes.",
    start_too_far: "« {{value}} » est dans plus d’un an.",
    fee_too_high: "« {{value}} » dépasse la limite de 500 € ou son équivalent.",
    currency_mismatch: "« {{value}} » n’est pas dans la monnaie du pays du terrain.",
    extra_cells: "Cette ligne a plus de cases qu’il n’y a de titres de colonnes."
  },
  invalidValues: {
    date: "« {{value}} » n’est pas une date valide.",
    time: "« {{value}} » n’est pas une heure. Écrivez par exemple 14h30.",
    name: "« {{value}} » contient des caractères impossibles à afficher.",
    format: "« {{value}} » n’est pas tête-à-tête, doublette, triplette, mêlée ou autre.",
    category: "« {{value}} » n’est pas ouvert à tous, féminin, vétérans, jeunes, mixte ou autre.",
    entryFee: "« {{value}} » n’est pas un montant. Écrivez par exemple 7,50 ou « gratuit ».",
    entryFeeUnit: "« {{value}} » n’est ni « par équipe » ni « par joueur ».",
    description: "ce texte contient des caractères impossibles à afficher."
  },
  fileErrors: {
    file_required: "Choisissez le fichier de votre saison.",
    season_file_too_large:
      "Ce fichier dépasse 1 Mo. Ne gardez que la feuille des concours, ou enregistrez-le en CSV.",
    season_too_many_rows: "Ce fichier a plus de 500 lignes. Coupez-le en deux.",
    season_file_unreadable: "Ce fichier est illisible. Enregistrez-le en CSV ou en classeur Excel (.xlsx).",
    season_file_empty: "Ce fichier ne contient aucun concours.",
    season_several_sheets:
      "Plusieurs feuilles contiennent des concours. Gardez une seule feuille par fichier.",
    season_columns_missing: "Il manque ces titres de colonnes : {{columns}}.",
    season_columns_repeated: "Ces colonnes apparaissent plusieurs fois : {{columns}}."
  }
};
