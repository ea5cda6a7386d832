"""Reads an operator's CSV file of towns, pitches and campsites."""

import csv
import re
from collections.abc import Iterator
from itertools import product
from pathlib import Path
from typing import Annotated

from pydantic import (
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    ValidationError,
    ValidationInfo,
    field_validator,
)

from cochonnet.core.schemas import SINGLE_LINE
from cochonnet.modules.geocoding.countries import get_country_name
from cochonnet.modules.geocoding.normalization import build_search_key
from cochonnet.modules.geocoding.records import PlaceKind

_MAX_TITLE_LINE_COUNT = 20
_DELIMITERS = ",;\t|"
_FIVE_DIGIT_POSTCODE_COUNTRIES = frozenset({"DE", "DZ", "ES", "FI", "FR", "HR", "IT", "MX", "TR", "US"})
_Text = Annotated[str, Field(max_length=200), SINGLE_LINE]
_GroupedInteger = Annotated[int, BeforeValidator(lambda text: re.sub(r"[ .,](?=\d{3}\b)", "", text))]
_DecimalNumber = Annotated[float, BeforeValidator(lambda text: text.replace(",", ".").replace("\u2212", "-"))]


class PlaceFileError(ValueError):
    """The file cannot be imported. The message has one line per problem."""


class PlaceRow(BaseModel):
    model_config = ConfigDict(frozen=True, allow_inf_nan=False)

    kind: Annotated[PlaceKind, BeforeValidator(str.lower)]
    name: _Text
    country_code: Annotated[str, BeforeValidator(str.upper)]
    lat: Annotated[_DecimalNumber, Field(ge=-90, le=90)]
    lng: Annotated[_DecimalNumber, Field(ge=-180, le=180)]
    locality: _Text | None = None
    postcode: _Text | None = None
    population: Annotated[_GroupedInteger, Field(ge=0, le=100_000_000)] = 0

    @field_validator("country_code")
    @classmethod
    def check_country_code(cls, country_code: str) -> str:
        if not country_code.isalpha() or get_country_name(country_code, "en") is None:
            raise ValueError("expected a two-letter ISO 3166 code, such as FR")
        return country_code

    @field_validator("postcode")
    @classmethod
    def restore_leading_zero(cls, postcode: str, info: ValidationInfo) -> str:
        """Spreadsheets save 07120 as the number 7120."""
        has_five_digits = info.data.get("country_code") in _FIVE_DIGIT_POSTCODE_COUNTRIES
        return postcode.zfill(5) if has_five_digits and postcode.isdigit() else postcode


_COLUMNS = {build_search_key(name): name for name in PlaceRow.model_fields} | {
    "latitude": "lat",
    "longitude": "lng",
    "lon": "lng",
}
_REQUIRED_COLUMNS = [name for name, field in PlaceRow.model_fields.items() if field.is_required()]


def read_place_rows(path: Path, *, encoding: str = "utf-8-sig") -> list[PlaceRow]:
    """Return every row of the file, or raise PlaceFileError naming each bad line and column."""
    try:
        text = path.read_text(encoding=encoding)
    except (UnicodeError, LookupError) as error:
        raise PlaceFileError(f"cannot decode as {encoding} ({error}); pass --encoding") from error
    rows, problems = [], []
    for line_number, cells in _read_cells(text):
        try:
            rows.append(PlaceRow.model_validate(cells))
        except ValidationError as error:
            for detail in error.errors():
                column = str(detail["loc"][0])
                problems.append(f"line {line_number}: {column}={cells.get(column, '')!r}: {detail['msg']}")
    if problems:
        raise PlaceFileError("\n".join(problems))
    return rows


def _read_cells(text: str) -> Iterator[tuple[int, dict[str, str]]]:
    """Yield the line number and the non-empty cells by column of each row under the header."""
    lines = text.split("\n")
    header_index, delimiter, columns = _find_header(lines)
    reader = csv.reader(
        (f"{line}\n" for line in lines[header_index + 1 :]),
        delimiter=delimiter,
        skipinitialspace=True,
        strict=True,
    )
    try:
        for row in reader:
            line_number = header_index + 1 + reader.line_num
            if cells := _label_cells(row, columns, line_number):
                yield line_number, cells
    except csv.Error as error:
        raise PlaceFileError(f"line {header_index + 1 + reader.line_num}: {error}") from error


def _find_header(lines: list[str]) -> tuple[int, str, list[str]]:
    """Return the index, the delimiter and the columns of the first line that has the required columns."""
    for (index, line), delimiter in product(enumerate(lines[:_MAX_TITLE_LINE_COUNT]), _DELIMITERS):
        columns = [_COLUMNS.get(build_search_key(cell), "") for cell in line.split(delimiter)]
        if set(_REQUIRED_COLUMNS) <= set(columns):
            return index, delimiter, columns
    raise PlaceFileError(f"no header row has the columns {', '.join(_REQUIRED_COLUMNS)}")


def _label_cells(row: list[str], columns: list[str], line_number: int) -> dict[str, str]:
    values = [" ".join(cell.split()) for cell in row]
    if any(values[len(columns) :]):
        raise PlaceFileError(f"line {line_number}: {len(row)} cells under {len(columns)} columns")
    return {column: value for column, value in zip(columns, values, strict=False) if column and value}
