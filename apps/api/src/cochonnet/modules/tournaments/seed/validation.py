"""Checks a seed record against the rules and the stored tournament."""

from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.core.clock import get_current_time
from cochonnet.core.errors import InvalidFieldError
from cochonnet.modules.geocoding.service import get_pitch_country
from cochonnet.modules.tournaments import rules
from cochonnet.modules.tournaments.changes import Values, locate_pitch
from cochonnet.modules.tournaments.enums import TournamentStatus
from cochonnet.modules.tournaments.models import Tournament
from cochonnet.modules.tournaments.seed.records import SeedRecord


async def validate_record(session: AsyncSession, record: SeedRecord, stored: Tournament | None) -> Values:
    """Return the tournament's values, apart from its poster."""
    if stored and stored.announcer_id:
        raise InvalidFieldError(field="id", code="invalid", message="Belongs to a user's tournament")
    rules.validate_fee(record.entry_fee, record.currency)
    return {
        **record.model_dump(exclude={"poster_url", "approved", "status"}),
        **locate_pitch(record.lat, record.lng),
        "organizer_phone": await validate_record_phone(session, record),
        "is_approved": record.approved,
        "is_cancelled": record.status is TournamentStatus.CANCELLED,
        "is_archived": record.start_at <= get_current_time(),
    }


async def validate_record_phone(session: AsyncSession, record: SeedRecord) -> str | None:
    if not record.organizer_phone:
        return None
    is_national = not record.organizer_phone.startswith("+")
    country_code = await get_pitch_country(session, lat=record.lat, lng=record.lng) if is_national else None
    return rules.validate_phone(record.organizer_phone, country_code)
