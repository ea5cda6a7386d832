from enum import StrEnum


class Column(StrEnum):
    DATE = "date"
    TIME = "time"
    NAME = "name"
    FORMAT = "format"
    CATEGORY = "category"
    ENTRY_FEE = "entryFee"
    ENTRY_FEE_UNIT = "entryFeeUnit"
    DESCRIPTION = "description"


class DateOrder(StrEnum):
    DAY_FIRST = "day_first"
    MONTH_FIRST = "month_first"


class RowStatus(StrEnum):
    VALID = "valid"
    DUPLICATE = "duplicate"
    INVALID = "invalid"


class ProblemCode(StrEnum):
    MISSING = "missing"
    INVALID = "invalid"
    AMBIGUOUS = "ambiguous"
    TOO_LONG = "too_long"
    YEAR_MISSING = "year_missing"
    WEEKDAY_MISMATCH = "weekday_mismatch"
    START_TOO_SOON = "start_too_soon"
    START_TOO_FAR = "start_too_far"
    FEE_TOO_HIGH = "fee_too_high"
    CURRENCY_MISMATCH = "currency_mismatch"
    EXTRA_CELLS = "extra_cells"
