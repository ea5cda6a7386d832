"""Times of day such as `14h30`, `14 h`, `09:00` or `2:30 PM`."""

import re
from datetime import time

from cochonnet.modules.season_import.enums import ProblemCode
from cochonnet.modules.season_import.parsing.cells import CellError, fold_text

TIME_PATTERN = re.compile(
    r"(?P<hour>\d{1,2})\s*(?:(?:heures?|[h:.])\s*(?P<minute>\d\d)?(?::\d\d)?)?\s*(?:(?P<period>[ap])\.?m\.?)?"
)
# A time at the end of a date cell. It needs "h", ":" or a period to differ from a part of the date.
TRAILING_TIME_PATTERN = re.compile(
    r"(?:[\s,-]+(?:at?\s+)?|(?<=\d)t)(?P<time>\d{1,2}\s*(?:h(?:eures?)?\s*\d*|:[\d:]+\s*(?:[ap]m)?|[ap]m))$"
)
# No tournament starts before this hour, so "2:30" probably lacks its "PM".
EARLIEST_UNAMBIGUOUS_HOUR = 6
NOON_WORDS = {"midi", "noon"}


def parse_time(text: str) -> time:
    if fold_text(text) in NOON_WORDS:
        return time(12)
    match = TIME_PATTERN.fullmatch(fold_text(text))
    if match is None:
        raise CellError(ProblemCode.INVALID)
    hour, minute = int(match["hour"]), int(match["minute"] or 0)
    if minute > 59 or hour > (12 if match["period"] else 23):
        raise CellError(ProblemCode.INVALID)
    if match["period"]:
        return time(hour % 12 + (12 if match["period"] == "p" else 0), minute)
    if hour < EARLIEST_UNAMBIGUOUS_HOUR:
        raise CellError(ProblemCode.AMBIGUOUS)
    return time(hour, minute)


def split_trailing_time(date_cell: str) -> tuple[str, str]:
    """Split a date cell into its date and its time. Spreadsheets write "no time" as midnight."""
    text = fold_text(date_cell)
    match = TRAILING_TIME_PATTERN.search(text)
    if match is None:
        return text, ""
    is_midnight = re.fullmatch(r"[0:]+|12:00(:00)? am", match["time"])
    return text[: match.start()], "" if is_midnight else match["time"]
