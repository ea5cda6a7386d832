from collections.abc import Iterable

from cochonnet.core.errors import ApiError, FieldError
from cochonnet.modules.season_import.enums import Column


class SeasonImportError(ApiError):
    """The file as a whole is refused."""

    status_code = 422


class SeasonFileTooLargeError(SeasonImportError):
    status_code = 413
    code = "season_file_too_large"
    message = "The file exceeds 1 MB, or 5 MB or 20 sheets once inflated"


class SeasonTooManyRowsError(SeasonImportError):
    code = "season_too_many_rows"
    message = "The file has more than 500 rows"


class SeasonFileUnreadableError(SeasonImportError):
    code = "season_file_unreadable"
    message = "The file is neither CSV nor an .xlsx workbook"


class SeasonFileEmptyError(SeasonImportError):
    code = "season_file_empty"
    message = "The file has no rows of data"


class SeasonSeveralSheetsError(SeasonImportError):
    code = "season_several_sheets"
    message = "Several sheets list tournaments; keep one sheet per file"


class SeasonColumnsError(SeasonImportError):
    """fieldErrors has an entry for each column at fault."""

    def __init__(self, columns: Iterable[Column]) -> None:
        self.field_errors = [
            FieldError(field=column, code=self.code, message=self.message) for column in columns
        ]
        super().__init__(f"{self.message}: {', '.join(error.field for error in self.field_errors)}")


class SeasonColumnsMissingError(SeasonColumnsError):
    code = "season_columns_missing"
    message = "The header row lacks a required column"


class SeasonColumnsRepeatedError(SeasonColumnsError):
    code = "season_columns_repeated"
    message = "The header row repeats a column"
