"""The texts of shared pages, and values written as people of each language read them."""

import re
import tomllib
from datetime import datetime
from functools import cache
from importlib.resources import files
from typing import Any
from zoneinfo import ZoneInfo

import phonenumbers
from babel.dates import format_datetime
from babel.numbers import format_currency

from cochonnet.core.language import Language
from cochonnet.modules.tournaments.schemas import TournamentDetail

Texts = dict[str, Any]

_ZERO_DECIMALS = re.compile(r"[.,]00(?!\d)")


@cache
def load_texts(language: Language) -> Texts:
    return tomllib.loads((files(__package__) / "texts" / f"{language}.toml").read_text(encoding="utf-8"))


def format_start(start_at: datetime, time_zone: str, texts: Texts) -> str:
    text = format_datetime(start_at, texts["date_pattern"], ZoneInfo(time_zone), texts["locale"])
    return text[0].upper() + text[1:]


def format_free_seats(count: int, texts: Texts) -> str:
    template: str = texts["seats"][{0: "none", 1: "one"}.get(count, "other")]
    return template.format(count=count)


def format_entry_fee(tournament: TournamentDetail, texts: Texts) -> str:
    fee = tournament.entry_fee
    template: str = texts["entry_fees"][tournament.entry_fee_unit] if fee else texts["free_entry"]
    amount = format_currency(fee, tournament.currency, locale=texts["locale"])
    return template.format(amount=_ZERO_DECIMALS.sub("", amount))


def format_phone(e164_number: str) -> str:
    number = phonenumbers.parse(e164_number)
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.INTERNATIONAL)
