"""Entry fees such as `7,50`, `10 € / équipe`, `$5 per player` or `gratuit`."""

import re
from decimal import Decimal

from babel.numbers import get_currency_symbol, is_currency

from cochonnet.modules.season_import.enums import ProblemCode
from cochonnet.modules.season_import.parsing.cells import CellError, fold_text, split_words
from cochonnet.modules.season_import.parsing.choices import find_choices, get_only_choice
from cochonnet.modules.tournaments.enums import EntryFeeUnit
from cochonnet.modules.tournaments.fees import get_fee_cap, parse_amount

UNIT_PATTERNS = {
    EntryFeeUnit.TEAM: r"team|equipe|eq|doublette|triplette|pair",
    EntryFeeUnit.PLAYER: r"player|person|each|pp|joueur|joueuse|personne|pers|tete|participant|j",
}
UNIT_PHRASE_PATTERN = re.compile(
    rf"/(?!\s*\d)|\b(par|per|a|l[ae]|l['’]|{'|'.join(UNIT_PATTERNS.values())})s?\b\.?",
)
FREE_WORDS = {"free", "gratuit", "gratuite", "offert"}
# The amount with the text on each side of it. In "7€50" the symbol is the decimal mark.
FEE_PATTERN = re.compile(r"(?P<prefix>\D*?)(?P<amount>\d(?:[\d\s.,'€]*\d)?)(?P<suffix>\D*)")
ALIASES_BY_CURRENCIES = {
    "EUR": {"€", "e", "euro", "euros"},
    "GBP": {"£", "pound", "pounds"},
    "THB": {"฿", "baht"},
    "USD AUD CAD NZD SGD HKD MXN": {"$", "dollar", "dollars"},
    "CAD": {"$ ca", "$ cad", "$ can"},
    "CHF XOF XAF XPF": {"f", "fr", "franc", "francs", "fcfa"},
    "JPY CNY": {"¥"},
}


def check_currency(label: str, currency: str) -> None:
    """Raise unless `label`, the text written around an amount, is empty or denotes `currency`."""
    named_currencies = next(
        (codes.split() for codes, aliases in ALIASES_BY_CURRENCIES.items() if label in aliases),
        [label.upper()] if is_currency(label.upper()) else [],
    )
    if currency in named_currencies or label in {"", fold_text(get_currency_symbol(currency, "en"))}:
        return
    raise CellError(ProblemCode.CURRENCY_MISMATCH if named_currencies else ProblemCode.INVALID)


def parse_fee(text: str, currency: str) -> Decimal:
    if FREE_WORDS.issuperset(split_words(text) or [text]):
        return Decimal(0)
    match = FEE_PATTERN.fullmatch(UNIT_PHRASE_PATTERN.sub(" ", fold_text(text)))
    amount = parse_amount(re.sub(r" ?€ ?", ",", match["amount"])) if match else None
    if match is None or amount is None or text.count("€") > 1:
        raise CellError(ProblemCode.INVALID)
    for label in (match["prefix"], match["suffix"], "€" if "€" in text else ""):
        check_currency(label.strip(" ()"), currency)
    if amount > get_fee_cap(currency):
        raise CellError(ProblemCode.FEE_TOO_HIGH)
    return amount


def parse_fee_unit(text: str) -> EntryFeeUnit:
    return get_only_choice(find_choices(text, UNIT_PATTERNS))


def find_fee_unit(text: str) -> EntryFeeUnit | None:
    """Return the unit that a fee or its column title mentions, if it mentions exactly one."""
    units = find_choices(text, UNIT_PATTERNS)
    return units.pop() if len(units) == 1 else None
