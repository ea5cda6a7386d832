"""Finds the table of tournaments among a file's titles, blank rows and other sheets."""

import re
from dataclasses import dataclass

from cochonnet.modules.season_import.enums import Column
from cochonnet.modules.season_import.errors import (
    SeasonColumnsMissingError,
    SeasonFileEmptyError,
    SeasonSeveralSheetsError,
    SeasonTooManyRowsError,
)
from cochonnet.modules.season_import.parsing.headers import index_columns, match_columns
from cochonnet.modules.season_import.parsing.spreadsheets import MAX_SHEET_COLUMNS, Grid

MAX_ROW_COUNT = 500
MAX_HEADER_ROW_NUMBER = 30
# Longer than any valid value. It bounds the time that regular expressions spend on a cell.
MAX_CELL_LENGTH = 501
# The time may be part of the date, and the category defaults to open.
REQUIRED_COLUMNS = (Column.DATE, Column.NAME, Column.FORMAT, Column.ENTRY_FEE)
# A title such as "Calendrier 2027", but not "Saison 2026-2027" or "Exported on 2027-01-05".
TITLE_YEAR_PATTERN = re.compile(r"(?<![\d/.-])20\d\d(?![\d/.-])")


@dataclass(frozen=True)
class TableRow:
    number: int
    cells: dict[Column, str]
    has_extra_cells: bool


@dataclass(frozen=True)
class Table:
    titles: dict[Column, str]
    ignored_titles: list[str]
    title_year: int | None
    rows: list[TableRow]


def find_header(grid: Grid) -> tuple[int, list[Column]]:
    """Return the index of the row that is most like a header, and the required columns that it lacks."""
    matches = [match_columns(row[:MAX_SHEET_COLUMNS]) for row in grid[:MAX_HEADER_ROW_NUMBER]] or [{}]
    best_match = max(matches, key=len)
    return matches.index(best_match), [column for column in REQUIRED_COLUMNS if column not in best_match]


def find_table(grids: list[Grid]) -> Table:
    if not any(any(row) for grid in grids for row in grid):
        raise SeasonFileEmptyError
    headers = [(grid, *find_header(grid)) for grid in grids]
    tables = [build_table(grid, index) for grid, index, missing_columns in headers if not missing_columns]
    if not tables:
        fewest_missing = min((missing_columns for *_, missing_columns in headers), key=len)
        raise SeasonColumnsMissingError(fewest_missing)
    filled_tables = [table for table in tables if table.rows]
    if len(filled_tables) != 1:
        raise SeasonSeveralSheetsError if filled_tables else SeasonFileEmptyError
    return filled_tables[0]


def build_table(grid: Grid, header_index: int) -> Table:
    header = grid[header_index][:MAX_SHEET_COLUMNS]
    indexes = index_columns(header)
    numbered_rows = [
        (number, row)
        for number, row in enumerate(grid[header_index + 1 :], start=header_index + 2)
        if row != header and any(row[index] for index in indexes.values() if index < len(row))
    ]
    if len(numbered_rows) > MAX_ROW_COUNT:
        raise SeasonTooManyRowsError
    title_text = " ".join(cell for row in grid[:header_index] for cell in row)
    years = set(TITLE_YEAR_PATTERN.findall(title_text))
    return Table(
        titles={column: header[index] for column, index in indexes.items()},
        ignored_titles=[
            title for index, title in enumerate(header) if title and index not in indexes.values()
        ],
        title_year=int(years.pop()) if len(years) == 1 else None,
        rows=[
            TableRow(
                number=number,
                cells={
                    column: row[index][:MAX_CELL_LENGTH]
                    for column, index in indexes.items()
                    if index < len(row)
                },
                has_extra_cells=any(row[len(grid[header_index]) :]),
            )
            for number, row in numbered_rows
        ],
    )
