from datetime import datetime
from zoneinfo import ZoneInfo

from cochonnet.modules.season_import.enums import Column, DateOrder, ProblemCode, RowStatus
from cochonnet.modules.season_import.parsing.date_order import (
    NUMERIC_DATE_PATTERN,
    choose_date_order,
    is_probably_swapped,
)
from cochonnet.modules.season_import.parsing.entry_fees import find_fee_unit
from cochonnet.modules.season_import.parsing.rows import RowContext, RowParser
from cochonnet.modules.season_import.parsing.spreadsheets import read_grids
from cochonnet.modules.season_import.parsing.table import Table, find_table
from cochonnet.modules.season_import.parsing.times import split_trailing_time
from cochonnet.modules.season_import.schemas import SeasonPreview, SeasonProblem, SeasonRow
from cochonnet.modules.tournaments.announcing import Host
from cochonnet.modules.tournaments.enums import EntryFeeUnit


def parse_season(
    content: bytes, host: Host, requested_order: DateOrder | None, now: datetime
) -> SeasonPreview:
    """CPU-bound: call it in a thread. No row is marked as a duplicate yet."""
    table = find_table(read_grids(content))
    date_order, does_order_matter = choose_date_order(
        (split_trailing_time(row.cells.get(Column.DATE, ""))[0] for row in table.rows),
        requested_order=requested_order,
        country_code=host.country_code,
    )
    context = RowContext(
        date_order=date_order,
        default_year=table.title_year,
        default_fee_unit=find_fee_unit(table.titles[Column.ENTRY_FEE]) or EntryFeeUnit.TEAM,
        currency=host.currency,
        time_zone=ZoneInfo(host.time_zone),
        now=now,
    )
    rows = [RowParser(row, context).parse_row() for row in table.rows]
    refuse_swapped_dates(rows, table)
    return SeasonPreview(
        time_zone=host.time_zone,
        currency=host.currency,
        date_order=date_order if does_order_matter else None,
        ignored_columns=table.ignored_titles,
        rows=rows,
    )


def refuse_swapped_dates(rows: list[SeasonRow], table: Table) -> None:
    """Mark as ambiguous a numeric date that the neighboring rows suggest was typed in the other order."""
    dated_rows = [
        (row, row.start_at.date(), source.cells[Column.DATE])
        for row, source in zip(rows, table.rows, strict=True)
        if row.start_at
    ]
    for index, (row, day, text) in enumerate(dated_rows[1:-1], start=1):
        previous_day, following_day = dated_rows[index - 1][1], dated_rows[index + 1][1]
        is_numeric = NUMERIC_DATE_PATTERN.match(split_trailing_time(text)[0])
        if is_numeric and is_probably_swapped(previous_day, day, following_day):
            row.status, row.start_at = RowStatus.INVALID, None
            row.problems.append(SeasonProblem(column=Column.DATE, code=ProblemCode.AMBIGUOUS, value=text))
