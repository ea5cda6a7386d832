"""Field types shared by requests, seed records and season files."""

from decimal import Decimal
from typing import Annotated

from babel.numbers import is_currency
from pydantic import AfterValidator, BeforeValidator, Field
from pydantic_core import PydanticCustomError

from cochonnet.core.item_fields import MAX_PITCH_NAME_LENGTH
from cochonnet.core.schemas import MULTI_LINE, SINGLE_LINE
from cochonnet.modules.tournaments.fees import parse_amount

MAX_NAME_LENGTH = 80
MAX_DESCRIPTION_LENGTH = 500


def parse_entry_fee(value: object) -> Decimal:
    # A JSON number has no thousands separator: 7.125 must not become 7125.
    is_overly_precise = isinstance(value, float) and round(value, 2) != value
    amount = None if is_overly_precise else parse_amount(str(value))
    if amount is None:
        raise PydanticCustomError("invalid", "Expected an amount of 0 or more with at most 2 decimals")
    return amount


def check_currency_code(code: str) -> str:
    if not is_currency(code):
        raise PydanticCustomError("invalid", "Expected an ISO 4217 currency code")
    return code


Name = Annotated[str, Field(min_length=1, max_length=MAX_NAME_LENGTH), SINGLE_LINE]
ClubName = Annotated[str, Field(max_length=80), SINGLE_LINE]
Description = Annotated[str, Field(max_length=MAX_DESCRIPTION_LENGTH), MULTI_LINE]
PitchName = Annotated[str, Field(max_length=MAX_PITCH_NAME_LENGTH), SINGLE_LINE]
EntryFee = Annotated[Decimal, BeforeValidator(parse_entry_fee, json_schema_input_type=float | str)]
Currency = Annotated[str, Field(pattern=r"^[A-Z]{3}$"), AfterValidator(check_currency_code)]
PhoneText = Annotated[
    str,
    Field(max_length=40, description="International, or national for the pitch's country"),
    SINGLE_LINE,
]
