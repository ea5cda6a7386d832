"""Facts about countries, from the Unicode CLDR data that Babel ships."""

from functools import cache
from typing import cast

from babel import Locale
from babel.core import get_global
from babel.numbers import get_territory_currencies

DEFAULT_CURRENCY = "EUR"
_NON_COUNTRY_TERRITORIES = (None, "001", "ZZ")


@cache
def get_currency(country_code: str | None) -> str:
    """Return the ISO 4217 code of the main currency of `country_code`, or EUR where there is none."""
    currencies = get_territory_currencies(country_code) if country_code else []
    return currencies[0] if currencies else DEFAULT_CURRENCY


@cache
def get_country_name(country_code: str | None, language: str) -> str | None:
    return cast("str | None", Locale(language).territories.get(country_code))


def get_time_zone_country(time_zone: str) -> str | None:
    """Return the ISO 3166 code of the country that the IANA zone is named after, or None at sea."""
    canonical_zone = get_global("zone_aliases").get(time_zone, time_zone)
    country_code = get_global("zone_territories").get(canonical_zone)
    return None if country_code in _NON_COUNTRY_TERRITORIES else cast("str", country_code)
