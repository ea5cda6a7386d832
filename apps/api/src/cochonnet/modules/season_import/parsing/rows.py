"""Turns one row of the table into a tournament's values and a list of problems."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import date, datetime, time
from functools import partial
from typing import TypeVar
from zoneinfo import ZoneInfo

from cochonnet.core.start_time import find_start_time_violation
from cochonnet.modules.season_import.enums import Column, DateOrder, ProblemCode, RowStatus
from cochonnet.modules.season_import.parsing.cells import CellError
from cochonnet.modules.season_import.parsing.choices import infer_category, parse_category, parse_format
from cochonnet.modules.season_import.parsing.dates import parse_date
from cochonnet.modules.season_import.parsing.entry_fees import find_fee_unit, parse_fee, parse_fee_unit
from cochonnet.modules.season_import.parsing.table import TableRow
from cochonnet.modules.season_import.parsing.times import parse_time, split_trailing_time
from cochonnet.modules.season_import.schemas import SeasonProblem, SeasonRow
from cochonnet.modules.tournaments.enums import EntryFeeUnit, TournamentCategory
from cochonnet.modules.tournaments.fields import MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH

Value = TypeVar("Value")


@dataclass(frozen=True)
class RowContext:
    """What the file and the pitch say about every row."""

    date_order: DateOrder
    default_year: int | None
    default_fee_unit: EntryFeeUnit
    currency: str
    time_zone: ZoneInfo
    now: datetime


class RowParser:
    def __init__(self, row: TableRow, context: RowContext) -> None:
        self._row = row
        self._context = context
        self._problems: list[SeasonProblem] = []

    def parse_row(self) -> SeasonRow:
        if self._row.has_extra_cells:
            self._add_problem(None, ProblemCode.EXTRA_CELLS, "")
        start_at = self._parse_start()
        self._parse_cell(Column.NAME, str)
        play_format = self._parse_cell(Column.FORMAT, parse_format)
        category = self._parse_category()
        entry_fee = self._parse_cell(Column.ENTRY_FEE, partial(parse_fee, currency=self._context.currency))
        entry_fee_unit = self._parse_fee_unit() or self._context.default_fee_unit
        description = self._get_text(Column.DESCRIPTION) and self._parse_cell(Column.DESCRIPTION, str)
        return SeasonRow(
            row_number=self._row.number,
            status=RowStatus.INVALID if self._problems else RowStatus.VALID,
            name=self._get_text(Column.NAME)[:MAX_NAME_LENGTH],
            start_at=start_at,
            format=play_format,
            category=category,
            entry_fee=None if entry_fee is None else float(entry_fee),
            entry_fee_unit=entry_fee_unit,
            description=description or "",
            problems=self._problems,
        )

    def _parse_start(self) -> datetime | None:
        day = self._parse_cell(Column.DATE, self._parse_day)
        time_of_day = self._parse_time()
        if day is None or time_of_day is None:
            return None
        start_at = datetime.combine(day, time_of_day, self._context.time_zone)
        if violation := find_start_time_violation(start_at, self._context.now):
            self._add_problem(Column.DATE, ProblemCode(violation), self._get_text(Column.DATE))
            return None
        return start_at

    def _parse_day(self, text: str) -> date:
        return parse_date(split_trailing_time(text)[0], self._context.date_order, self._context.default_year)

    def _parse_time(self) -> time | None:
        text = self._get_text(Column.TIME) or split_trailing_time(self._get_text(Column.DATE))[1]
        return self._parse_text(Column.TIME, text, parse_time)

    def _parse_category(self) -> TournamentCategory | None:
        if self._get_text(Column.CATEGORY):
            return self._parse_cell(Column.CATEGORY, parse_category)
        return infer_category(self._get_text(Column.FORMAT))

    def _parse_fee_unit(self) -> EntryFeeUnit | None:
        if self._get_text(Column.ENTRY_FEE_UNIT):
            return self._parse_cell(Column.ENTRY_FEE_UNIT, parse_fee_unit)
        return find_fee_unit(self._get_text(Column.ENTRY_FEE))

    def _get_text(self, column: Column) -> str:
        return self._row.cells.get(column, "")

    def _parse_cell(self, column: Column, parse: Callable[[str], Value]) -> Value | None:
        return self._parse_text(column, self._get_text(column), parse)

    def _parse_text(self, column: Column, text: str, parse: Callable[[str], Value]) -> Value | None:
        """Return the parsed value, or record the problem and return None."""
        max_length = MAX_DESCRIPTION_LENGTH if column is Column.DESCRIPTION else MAX_NAME_LENGTH
        try:
            if not 0 < len(text) <= max_length:
                raise CellError(ProblemCode.TOO_LONG if text else ProblemCode.MISSING)
            return parse(text)
        except CellError as error:
            self._add_problem(column, error.code, text)
            return None

    def _add_problem(self, column: Column | None, code: ProblemCode, text: str) -> None:
        self._problems.append(SeasonProblem(column=column, code=code, value=text[:MAX_NAME_LENGTH]))
