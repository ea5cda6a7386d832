"""The base class of API schemas, and field types that refuse what PostgreSQL cannot store."""

import re
import unicodedata
from datetime import UTC, datetime
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, BaseModel, BeforeValidator, ConfigDict, Field
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

MIN_TIMESTAMP = datetime(1970, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(2200, 1, 1, tzinfo=UTC)

# Control characters other than tab and line breaks, and unpaired surrogates.
FORBIDDEN_CHARACTERS = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\x7f\ud800-\udfff]")
# Zero-width spaces, which pass for text, and direction controls, which reorder the text displayed after them.
INVISIBLE_CHARACTERS = re.compile(r"[\u200b\u2060\ufeff\u202a-\u202e\u2066-\u2069]")
LINE_BREAKS = re.compile(r"\r\n?")


class Schema(BaseModel):
    """camelCase on the wire, snake_case in Python."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


def normalize_text(value: object) -> object:
    if not isinstance(value, str):
        return value
    if FORBIDDEN_CHARACTERS.search(value):
        raise PydanticCustomError("invalid_characters", "Text must not contain control characters")
    visible_text = unicodedata.normalize("NFC", INVISIBLE_CHARACTERS.sub("", value))
    return LINE_BREAKS.sub("\n", visible_text).strip()


def normalize_line(value: object) -> object:
    text = normalize_text(value)
    return " ".join(text.split()) if isinstance(text, str) else text


def convert_to_utc(value: datetime) -> datetime:
    if not MIN_TIMESTAMP <= value < MAX_TIMESTAMP:
        raise PydanticCustomError("invalid", "Timestamp must be between the years 1970 and 2199")
    return value.astimezone(UTC)


# Usage: Annotated[str, Field(max_length=60), SINGLE_LINE]. The length is checked after trimming.
SINGLE_LINE = BeforeValidator(normalize_line)
MULTI_LINE = BeforeValidator(normalize_text)

Latitude = Annotated[float, Field(ge=-90, le=90, allow_inf_nan=False)]
Longitude = Annotated[float, Field(ge=-180, le=180, allow_inf_nan=False)]
Timestamp = Annotated[AwareDatetime, AfterValidator(convert_to_utc)]
