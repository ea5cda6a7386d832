"""The rules on a tournament's values and state that a schema cannot check."""

from decimal import Decimal
from uuid import UUID

from cochonnet.core.clock import get_current_time
from cochonnet.core.errors import InvalidFieldError
from cochonnet.modules.tournaments.errors import (
    NotAnnouncerError,
    TournamentCancelledError,
    TournamentPastError,
)
from cochonnet.modules.tournaments.fees import get_fee_cap
from cochonnet.modules.tournaments.models import Tournament
from cochonnet.modules.tournaments.phone import normalize_phone


def validate_fee(entry_fee: Decimal, currency: str) -> None:
    if entry_fee > get_fee_cap(currency):
        raise InvalidFieldError(
            field="entryFee",
            code="fee_too_high",
            message=f"entryFee={entry_fee} exceeds {get_fee_cap(currency)} {currency}",
        )


def validate_phone(text: str, country_code: str | None) -> str:
    """Return the number in E.164 form."""
    phone = normalize_phone(text, country_code)
    if phone is None:
        raise InvalidFieldError(
            field="organizerPhone",
            code="invalid_phone",
            message=f"Expected an international number, or a national number of country={country_code}",
        )
    return phone


def require_announcer(tournament: Tournament, user_id: UUID) -> None:
    if tournament.announcer_id != user_id:
        raise NotAnnouncerError


def is_scheduled(tournament: Tournament) -> bool:
    return not tournament.is_cancelled and tournament.start_at > get_current_time()


def require_scheduled(tournament: Tournament) -> None:
    if not is_scheduled(tournament):
        raise TournamentCancelledError if tournament.is_cancelled else TournamentPastError
