from datetime import datetime

from pydantic import Field

from cochonnet.core.play_format import PlayFormat
from cochonnet.core.schemas import Schema
from cochonnet.modules.season_import.enums import Column, DateOrder, ProblemCode, RowStatus
from cochonnet.modules.tournaments.enums import EntryFeeUnit, TournamentCategory
from cochonnet.modules.tournaments.schemas import HostFields


class SeasonFields(HostFields):
    date_order: DateOrder | None = Field(
        None,
        description="How to read 05/06/2027. Defaults to what the file proves, then to the pitch's country",
    )


class SeasonProblem(Schema):
    column: Column | None = Field(description="Null when the problem concerns the whole row")
    code: ProblemCode
    value: str = Field(description="The cell's text, cut to 80 characters")


class SeasonRow(Schema):
    """A value is null when its cell has a problem."""

    row_number: int = Field(description="As the spreadsheet shows it")
    status: RowStatus
    name: str
    start_at: datetime | None
    format: PlayFormat | None
    category: TournamentCategory | None
    entry_fee: float | None
    entry_fee_unit: EntryFeeUnit
    description: str
    problems: list[SeasonProblem]


class SeasonPreview(Schema):
    time_zone: str
    currency: str
    date_order: DateOrder | None = Field(description="The order used; null if no date depends on it")
    ignored_columns: list[str] = Field(description="The titles of the columns that are not imported")
    rows: list[SeasonRow]


class SeasonImportResult(Schema):
    created_count: int
    duplicate_count: int
    invalid_count: int
