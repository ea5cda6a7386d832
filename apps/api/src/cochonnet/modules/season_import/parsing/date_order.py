"""Decides whether `05/06/2027` is 5 June or May 6, once for the whole file."""

import re
from collections.abc import Iterable
from datetime import date

from cochonnet.modules.season_import.enums import DateOrder

# Day and month numbers in either order, then an optional year.
NUMERIC_DATE_PATTERN = re.compile(r"(?:[a-z]+\W+)*(\d{1,2})[/. -]+(\d{1,2})(?:[/. -]+(\d{2}|\d{4}))?$")
MONTH_FIRST_COUNTRIES = {"US", "PH", "PR"}


def choose_date_order(
    date_texts: Iterable[str], *, requested_order: DateOrder | None, country_code: str | None
) -> tuple[DateOrder, bool]:
    """Return the order to use, and whether the other order would change any date.

    Without `requested_order`, numbers above 12 vote; a tie goes to the custom of `country_code`.
    """
    matches = filter(None, map(NUMERIC_DATE_PATTERN.match, date_texts))
    pairs = [(int(match[1]), int(match[2])) for match in matches]
    day_first_margin = sum((first > 12) - (second > 12) for first, second in pairs)
    is_day_first = day_first_margin > 0 if day_first_margin else country_code not in MONTH_FIRST_COUNTRIES
    inferred_order = DateOrder.DAY_FIRST if is_day_first else DateOrder.MONTH_FIRST
    return requested_order or inferred_order, any(first != second for first, second in pairs)


def is_probably_swapped(previous: date, current: date, following: date) -> bool:
    """Return whether current lies between its neighbors only once its day and month are exchanged."""
    if current.day > 12 or previous <= current <= following:
        return False
    return previous <= current.replace(month=current.day, day=current.month) <= following
