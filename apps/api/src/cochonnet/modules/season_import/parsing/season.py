from datetime import datetime
from zoneinfo import ZoneInfo

from cochonnet.modules.season_import.enums import Column, DateOrder
from cochonnet.modules.season_import.parsing.date_order import choose_date_order
from cochonnet.modules.season_import.parsing.entry_fees import find_fee_unit
from cochonnet.modules.season_import.parsing.rows import RowContext, RowParser
from cochonnet.modules.season_import.parsing.spreadsheets import read_grids
from cochonnet.modules.season_import.parsing.table import find_table
from cochonnet.modules.season_import.parsing.times import split_trailing_time
from cochonnet.modules.season_import.schemas import SeasonPreview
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
    return SeasonPreview(
        time_zone=host.time_zone,
        currency=host.currency,
        date_order=date_order if does_order_matter else None,
        ignored_columns=table.ignored_titles,
        rows=[RowParser(row, context).parse_row() for row in table.rows],
    )
