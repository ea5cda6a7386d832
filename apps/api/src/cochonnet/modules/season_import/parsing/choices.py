"""Formats and categories, as French and English speakers write them."""

import re
from collections.abc import Mapping
from typing import TypeVar

from cochonnet.core.play_format import PlayFormat
from cochonnet.modules.season_import.enums import ProblemCode
from cochonnet.modules.season_import.parsing.cells import CellError, fold_text, split_words
from cochonnet.modules.tournaments.enums import TournamentCategory

Choice = TypeVar("Choice")

FORMAT_PATTERNS = {
    PlayFormat.SINGLES: r"single|simple|individuel(le)?|tete a tete|t ?a ?t|1 ?(x|vs?|contre) ?1",
    PlayFormat.DOUBLES: r"doubl(e|et|ette)?|pair|2 ?(x|vs?|contre) ?2",
    PlayFormat.TRIPLES: r"tripl(e|et|ette)?|3 ?(x|vs?|contre) ?3",
    PlayFormat.MELEE: r"(super)?melee?",
    PlayFormat.OTHER: r"other|autre|quadrette|precision",
}

# In pétanque, "senior" is the general adult category.
CATEGORY_PATTERNS = {
    TournamentCategory.OPEN: r"open|ouverte?|tous|toute?|all|libre|senior",
    TournamentCategory.WOMEN: r"wom[ae]n|ladies|female|feminine?|femme|dame",
    TournamentCategory.VETERANS: r"veteran|vet|(?<!moins de )(?<!under )(55|60)",
    TournamentCategory.YOUTH: r"youth|jeune|junior|cadet|minime|benjamin|enfant|kid|children",
    TournamentCategory.MIXED: r"mixed|mixte",
    TournamentCategory.OTHER: r"other|autre|men|masculin|homme|promotion",
}
# Words that add a category to "open", instead of restricting it: "Seniors et vétérans".
INCLUSIVE_WORDS = {"et", "ou", "and", "or", "tous", "all"}


def find_choices(text: str, patterns: Mapping[Choice, str]) -> set[Choice]:
    """Return the keys of `patterns` that `text` names, in the singular or the plural."""
    words = " ".join(split_words(text))
    return {choice for choice, pattern in patterns.items() if re.search(rf"\b({pattern})s?\b", words)}


def get_only_choice(choices: set[Choice]) -> Choice:
    if len(choices) != 1:
        raise CellError(ProblemCode.AMBIGUOUS if choices else ProblemCode.INVALID)
    return next(iter(choices))


def parse_format(text: str) -> PlayFormat:
    formats = find_choices(text, FORMAT_PATTERNS)
    # "Doublette à la mêlée" is a mêlée whose drawn teams have two players.
    return PlayFormat.MELEE if PlayFormat.MELEE in formats else get_only_choice(formats)


def parse_category(text: str) -> TournamentCategory:
    categories = find_choices(text, CATEGORY_PATTERNS)
    if INCLUSIVE_WORDS.intersection(split_words(text)):
        return get_only_choice(categories)
    # "Open féminin" is restricted to women.
    return get_only_choice(categories - {TournamentCategory.OPEN} or categories)


def infer_category(format_text: str) -> TournamentCategory:
    """Return the category in a format such as "Doublette mixte"; open if it names none."""
    # Here "other" names the format, not the category.
    text = re.sub(FORMAT_PATTERNS[PlayFormat.OTHER], "", fold_text(format_text))
    categories = find_choices(text, CATEGORY_PATTERNS) - {TournamentCategory.OPEN}
    restrictions = categories - {TournamentCategory.OTHER} or categories
    if len(restrictions) > 1:
        return TournamentCategory.OTHER
    return next(iter(restrictions), TournamentCategory.OPEN)
