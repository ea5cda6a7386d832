from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo


def list_weekly_starts(first_start_at: datetime, *, time_zone: str, week_count: int) -> list[datetime]:
    """Return `week_count` instants at the same wall-clock time in `time_zone`, across daylight saving."""
    local_start = first_start_at.astimezone(ZoneInfo(time_zone))
    later_starts = [(local_start + timedelta(weeks=week)).astimezone(UTC) for week in range(1, week_count)]
    return [first_start_at, *later_starts]
