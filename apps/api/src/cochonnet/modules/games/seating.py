"""The rules of seats, guests and the waitlist, applied in memory to a locked game."""

from datetime import datetime, timedelta
from uuid import UUID

from cochonnet.modules.games.errors import (
    GameFullError,
    NotAPlayerError,
    NotEnoughSeatsError,
    OrganizerCannotLeaveError,
    WaitlistFullError,
)
from cochonnet.modules.games.models import Game, Participant

MAX_WAITLIST_LENGTH = 50
# This close to the start, a promoted user might not notice in time, so a freed seat reopens to everyone.
PROMOTION_CUTOFF = timedelta(hours=2)


def find_participant(game: Game, user_id: UUID) -> Participant | None:
    return next((participant for participant in game.participants if participant.user_id == user_id), None)


def list_waiting(game: Game) -> list[Participant]:
    return [participant for participant in game.participants if participant.is_waiting]


def count_taken_seats(game: Game) -> int:
    return sum(1 + participant.guest_count for participant in game.participants if not participant.is_waiting)


def count_free_seats(game: Game) -> int:
    return game.total_players - count_taken_seats(game)


def add_player(game: Game, user_id: UUID) -> None:
    participant = find_participant(game, user_id)
    if participant and not participant.is_waiting:
        return
    if count_free_seats(game) == 0:
        raise GameFullError
    if participant:
        participant.is_waiting = False
    else:
        game.participants.append(Participant(user_id=user_id, is_waiting=False, guest_count=0))


def add_to_waitlist(game: Game, user_id: UUID) -> None:
    """Queue the user, or seat them when a seat has freed since they saw the game as full."""
    if count_free_seats(game) > 0:
        add_player(game, user_id)
    elif find_participant(game, user_id) is None:
        if len(list_waiting(game)) >= MAX_WAITLIST_LENGTH:
            raise WaitlistFullError(f"The waitlist already holds {MAX_WAITLIST_LENGTH} users")
        game.participants.append(Participant(user_id=user_id, is_waiting=True, guest_count=0))


def set_guest_count(game: Game, user_id: UUID, guest_count: int) -> None:
    host = find_participant(game, user_id)
    if host is None or host.is_waiting:
        raise NotAPlayerError
    added_count, free_seats = guest_count - host.guest_count, count_free_seats(game)
    if added_count > 0 and free_seats == 0:
        raise GameFullError
    if added_count > free_seats:
        raise NotEnoughSeatsError(
            f"guestCount={guest_count} needs {added_count} more seats; freeSeats={free_seats}"
        )
    host.guest_count = guest_count


def remove_participant(game: Game, user_id: UUID) -> bool:
    """Remove a player with their guests, or a waiting user. Return whether the user was in the game."""
    if user_id == game.organizer_id:
        raise OrganizerCannotLeaveError
    participant = find_participant(game, user_id)
    if participant:
        game.participants.remove(participant)
    return participant is not None


def promote_waiting_users(game: Game, now: datetime) -> list[UUID]:
    """Give the free seats to the first in line, and return those users."""
    if game.is_cancelled or game.start_at - now <= PROMOTION_CUTOFF:
        return []
    promoted = list_waiting(game)[: count_free_seats(game)]
    for participant in promoted:
        participant.is_waiting = False
    return [participant.user_id for participant in promoted]
