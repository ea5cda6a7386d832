"""The window in which a game or a tournament may start."""

from datetime import datetime, timedelta
from enum import StrEnum

from dateutil.relativedelta import relativedelta

from cochonnet.core.errors import InvalidFieldError

MIN_LEAD_TIME = timedelta(minutes=15)
MAX_LEAD_TIME = relativedelta(years=1)


class StartTimeViolation(StrEnum):
    TOO_SOON = "start_too_soon"
    TOO_FAR = "start_too_far"


def find_start_time_violation(start_at: datetime, now: datetime) -> StartTimeViolation | None:
    if start_at < now + MIN_LEAD_TIME:
        return StartTimeViolation.TOO_SOON
    if start_at > now + MAX_LEAD_TIME:
        return StartTimeViolation.TOO_FAR
    return None


def validate_start_at(start_at: datetime, now: datetime, *, field: str = "startAt") -> None:
    if violation := find_start_time_violation(start_at, now):
        message = f"startAt={start_at.isoformat()} must be between 15 minutes and 1 year from now"
        raise InvalidFieldError(field=field, code=violation, message=message)
