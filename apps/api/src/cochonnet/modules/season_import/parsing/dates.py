"""Dates such as `05/06/2027`, `sam. 12 juin 2027`, `2027-07-03` or `June 5th`."""

import re
from collections.abc import Callable, Mapping
from datetime import UTC, date, datetime

from babel.dates import get_day_names, get_month_names
from dateutil import parser
from openpyxl.utils.datetime import from_excel

from cochonnet.modules.season_import.enums import DateOrder, ProblemCode
from cochonnet.modules.season_import.parsing.cells import CellError, fold_text
from cochonnet.modules.season_import.parsing.date_order import NUMERIC_DATE_PATTERN

LANGUAGES = ("en", "fr")
SERIAL_NUMBER_PATTERN = re.compile(r"[4-6]\d{4}")
# "mar" is Tuesday in French and March in English: it is a weekday only if a whole date follows.
LEADING_WORD_PATTERN = re.compile(r"(?:le )?(?!mar\W+\d+\w*(?:\W+\d+)?$)(?P<word>[a-z]+)\W*")
# Two leap years that differ in every part: a part that the text omits differs between the results.
PROBE_DEFAULTS = (datetime(2000, 1, 1, tzinfo=UTC), datetime(2004, 3, 2, tzinfo=UTC))


def index_spellings(get_names: Callable[..., Mapping[int, str]]) -> dict[str, int]:
    """Map each name, in full and cut to three or four letters, to its number."""
    return {
        fold_text(name)[:length]: number
        for language in LANGUAGES
        for number, name in get_names(locale=language).items()
        for length in (3, 4, None)
    }


WEEKDAY_BY_SPELLING = index_spellings(get_day_names)
MONTH_BY_SPELLING = index_spellings(get_month_names)
# It abbreviates both "juin" and "juillet".
del MONTH_BY_SPELLING["jui"]


class BilingualParserInfo(parser.parserinfo):
    def jump(self, name: str) -> bool:
        return name in {"er", "le", "the"} or super().jump(name)

    def month(self, name: str) -> int | None:
        return MONTH_BY_SPELLING.get(name.lower())


DATE_PARSER = parser.parser(BilingualParserInfo())


def split_weekday(text: str) -> tuple[int | None, str]:
    match = LEADING_WORD_PATTERN.match(text)
    if match is None or match["word"] not in WEEKDAY_BY_SPELLING:
        return None, text
    return WEEKDAY_BY_SPELLING[match["word"]], text[match.end() :]


def parse_calendar_date(text: str, date_order: DateOrder, default_year: int | None) -> date:
    if numeric := NUMERIC_DATE_PATTERN.match(text):
        # Naming the month stops dateutil from swapping the two numbers when one is out of range.
        first, second, year = numeric.groups(default="")
        day, month = (first, second) if date_order is DateOrder.DAY_FIRST else (second, first)
        month_name = get_month_names(locale="en").get(int(month), "?")
        text = f"{day} {month_name} {year}"
    parsed, probe = (DATE_PARSER.parse(text, default=default) for default in PROBE_DEFAULTS)
    if (parsed.month, parsed.day) != (probe.month, probe.day) or parsed.hour or parsed.minute:
        raise CellError(ProblemCode.INVALID)
    if parsed.year == probe.year:
        return parsed.date()
    if default_year is None:
        raise CellError(ProblemCode.YEAR_MISSING)
    return parsed.date().replace(year=default_year)


def parse_date(folded_text: str, date_order: DateOrder, default_year: int | None) -> date:
    """`default_year` completes a date written without a year."""
    weekday, text = split_weekday(folded_text)
    if SERIAL_NUMBER_PATTERN.fullmatch(text):
        text = f"{from_excel(int(text)):%Y-%m-%d}"
    try:
        parsed = parse_calendar_date(text, date_order, default_year)
    except (ValueError, ArithmeticError) as error:
        raise CellError(ProblemCode.INVALID) from error
    if weekday not in (None, parsed.weekday()):
        raise CellError(ProblemCode.WEEKDAY_MISMATCH)
    return parsed
