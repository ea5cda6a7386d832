"""Reads an operator's CSV file of towns, pitches and campsites."""

import csv
import io
from pathlib import Path
from typing import Annotated

from pydantic import BaseModel, BeforeValidator, ConfigDict, Field, ValidationError, field_validator

from cochonnet.modules.geocoding.countries import get_country_name
from cochonnet.modules.geocoding.normalization import build_search_key
from cochonnet.modules.geocoding.records import PlaceKind

_DELIMITERS = ",;\t|"
_Text = Annotated[str, Field(max_length=200, pattern=r"^[^\x00]*$")]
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
    population: Annotated[int, Field(ge=0, le=100_000_000)] = 0

    @field_validator("country_code")
    @classmethod
    def check_country_code(cls, country_code: str) -> str:
        if not country_code.isalpha() or get_country_name(country_code, "en") is None:
            raise ValueError("expected a two-letter ISO 3166 code, such as FR")
        return country_code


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


def _read_cells(text: str) -> list[tuple[int, dict[str, str]]]:
    """Return the line number and the non-empty cells by column of each row under the header."""
    for delimiter in _DELIMITERS:
        reader = csv.reader(io.StringIO(text), delimiter=delimiter, skipinitialspace=True)
        headers = ([_COLUMNS.get(build_search_key(cell), "") for cell in row] for row in reader)
        columns = next((header for header in headers if set(_REQUIRED_COLUMNS) <= set(header)), None)
        if columns:
            numbered_rows = ((reader.line_num, row) for row in reader)
            return [
                (line_number, cells)
                for line_number, row in numbered_rows
                if (cells := _label_cells(row, columns, line_number))
            ]
    raise PlaceFileError(f"no header row has the columns {', '.join(_REQUIRED_COLUMNS)}")


def _label_cells(row: list[str], columns: list[str], line_number: int) -> dict[str, str]:
    values = [" ".join(cell.split()) for cell in row]
    if any(values[len(columns) :]):
        raise PlaceFileError(f"line {line_number}: {len(row)} cells under {len(columns)} columns")
    return {column: value for column, value in zip(columns, values, strict=False) if column and value}
