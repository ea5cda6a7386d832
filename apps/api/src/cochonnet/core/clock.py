from datetime import UTC, datetime


def get_current_time() -> datetime:
    """Return the current time in UTC. Queries bind this value instead of calling now() in SQL."""
    return datetime.now(UTC)
