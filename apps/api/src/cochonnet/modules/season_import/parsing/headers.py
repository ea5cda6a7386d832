"""Recognizes the column titles of a season file."""

from cochonnet.modules.season_import.enums import Column
from cochonnet.modules.season_import.errors import SeasonColumnsRepeatedError
from cochonnet.modules.season_import.parsing.cells import split_words

# Titles without their filler words. When a file has several titles of one column, the earliest here wins.
TITLES_BY_COLUMN = {
    Column.DATE: "date, date heure, date time, date concours, tournament date, jour, day",
    Column.TIME: "heure, horaire, time, jet but, hour, debut, start",
    Column.NAME: "nom concours, tournament name, event name, nom, name, intitule, titre, title, concours, "
    "tournoi, tournament, competition, epreuve, evenement, manifestation, event",
    Column.FORMAT: "formule, format, formation, formule jeu, type concours, type",
    Column.CATEGORY: "categorie, category, categories, cat",
    Column.ENTRY_FEE: "mise, engagement, entry fee, fee, tarif, frais inscription, droit inscription, "
    "prix inscription, entry, price, cost, cout, frais, participation, inscription, prix",
    Column.ENTRY_FEE_UNIT: "entry fee unit, fee unit, unite, unit",
    Column.DESCRIPTION: "description, informations, infos, details",
}
FILLER_WORDS = {"de", "du", "d", "et", "en", "and", "of", "s", "eur", "euros"}
UNIT_WORDS = {"par", "per", "equipe", "team", "joueur", "player", "personne", "person"}
START_WORDS = {"debut", "start"}


def normalize_title(title: str) -> str:
    """Reduce "Heure de début" to "heure" and "Mise par joueur (€)" to "mise"."""
    words = [word for word in split_words(title.partition("(")[0]) if word not in FILLER_WORDS | UNIT_WORDS]
    return " ".join([word for word in words if word not in START_WORDS] or words)


def match_columns(cells: list[str]) -> dict[Column, list[int]]:
    """Return, for each column that `cells` names, the indexes of the cells with its best title."""
    titles = [normalize_title(cell) for cell in cells]
    best_titles = {
        column: next((title for title in known_titles.split(", ") if title in titles), None)
        for column, known_titles in TITLES_BY_COLUMN.items()
    }
    return {
        column: [index for index, title in enumerate(titles) if title == best_title]
        for column, best_title in best_titles.items()
        if best_title
    }


def index_columns(header: list[str]) -> dict[Column, int]:
    matches = match_columns(header)
    if repeated_columns := [column for column, indexes in matches.items() if len(indexes) > 1]:
        raise SeasonColumnsRepeatedError(repeated_columns)
    return {column: indexes[0] for column, indexes in matches.items()}
