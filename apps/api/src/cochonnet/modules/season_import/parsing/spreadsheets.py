"""Reads a CSV or Excel file into grids of text."""

import csv
from contextlib import closing
from datetime import datetime, time
from io import BytesIO, StringIO
from zipfile import ZipFile

import chardet
from openpyxl import load_workbook

from cochonnet.core.schemas import FORBIDDEN_CHARACTERS, normalize_line
from cochonnet.modules.season_import.errors import (
    SeasonFileTooLargeError,
    SeasonFileUnreadableError,
    SeasonImportError,
    SeasonTooManyRowsError,
)

Grid = list[list[str]]

MAX_FILE_BYTES = 1024 * 1024
MAX_UNCOMPRESSED_BYTES = 5 * MAX_FILE_BYTES
MAX_SHEET_COUNT = 20
MAX_SHEET_ROWS = 5_000
MAX_SHEET_COLUMNS = 50
ZIP_SIGNATURE = b"PK\x03\x04"
# What spreadsheet programs save French and English text as.
ENCODINGS = ["utf-8", "utf-8-sig", "utf-16", "cp1252", "mac_roman"]
DELIMITERS = ";,\t|"


def read_grids(content: bytes) -> list[Grid]:
    """Return a grid per visible sheet of a workbook, or per possible delimiter of a CSV file."""
    if len(content) > MAX_FILE_BYTES:
        raise SeasonFileTooLargeError(f"file of {len(content)} bytes exceeds {MAX_FILE_BYTES} bytes")
    try:
        return read_workbook(content) if content.startswith(ZIP_SIGNATURE) else read_csv(content)
    except SeasonImportError:
        raise
    except Exception as error:  # openpyxl has no common error type for malformed files.
        raise SeasonFileUnreadableError from error


def read_csv(content: bytes) -> list[Grid]:
    encoding = chardet.detect(content, max_bytes=MAX_FILE_BYTES, include_encodings=ENCODINGS)["encoding"]
    if encoding is None:
        raise SeasonFileUnreadableError
    # Spreadsheets export their formatted but empty rows as lines of delimiters.
    text = content.decode(encoding).rstrip(f"{DELIMITERS} \r\n")
    if max(text.count("\n"), text.count("\r")) >= MAX_SHEET_ROWS:
        raise SeasonTooManyRowsError
    readers = (
        csv.reader(StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True)
        for delimiter in DELIMITERS
    )
    return [[[format_cell(value) for value in row] for row in reader] for reader in readers]


def read_workbook(content: bytes) -> list[Grid]:
    # zipfile never inflates an entry beyond its declared size.
    with ZipFile(BytesIO(content)) as archive:
        byte_count = sum(entry.file_size for entry in archive.infolist())
    if byte_count > MAX_UNCOMPRESSED_BYTES:
        raise SeasonFileTooLargeError(f"file inflates to {byte_count} bytes, over {MAX_UNCOMPRESSED_BYTES}")
    with closing(load_workbook(BytesIO(content), read_only=True, data_only=True)) as workbook:
        sheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
        if len(sheets) > MAX_SHEET_COUNT:
            raise SeasonFileTooLargeError(f"file has {len(sheets)} sheets, over {MAX_SHEET_COUNT}")
        return [
            [
                [format_cell(value) for value in row]
                for row in sheet.iter_rows(
                    max_row=MAX_SHEET_ROWS, max_col=MAX_SHEET_COLUMNS, values_only=True
                )
            ]
            for sheet in sheets
        ]


def format_cell(value: object) -> str:
    """Return a cell as one line of text that the cell parsers read without ambiguity."""
    match value:
        case None:
            return ""
        case datetime():
            return f"{value:%Y-%m-%d %H:%M}".removesuffix(" 00:00")
        case time():
            return f"{value:%H:%M}"
        case float():
            return f"{value:.2f}".removesuffix(".00")
        case _:
            return str(normalize_line(FORBIDDEN_CHARACTERS.sub(" ", str(value))))
