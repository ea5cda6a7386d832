from uuid import UUID

from fastapi import APIRouter

from cochonnet.core.dependencies import DbSession
from cochonnet.core.errors import describe_errors
from cochonnet.core.item_id import ItemId
from cochonnet.modules.games import errors, participation
from cochonnet.modules.games.schemas import GameDetail, GuestUpdate
from cochonnet.modules.games.service import get_game_detail
from cochonnet.modules.users.dependencies import WRITE_ERRORS, CurrentUser

CHANGE_ERRORS = (*WRITE_ERRORS, errors.GameNotFoundError, errors.GamePastError)
JOIN_ERRORS = (*CHANGE_ERRORS, errors.GameCancelledError, errors.GameUnavailableError)
GUEST_ERRORS = (
    errors.GameCancelledError,
    errors.NotAPlayerError,
    errors.GameFullError,
    errors.NotEnoughSeatsError,
)
REMOVAL_ERRORS = (errors.GameCancelledError, errors.NotOrganizerError, errors.OrganizerCannotLeaveError)

router = APIRouter(prefix="/games/{game_id}")


@router.post("/join", responses=describe_errors(*JOIN_ERRORS, errors.GameFullError))
async def join_game(game_id: ItemId, user: CurrentUser, session: DbSession) -> GameDetail:
    await participation.join_game(session, game_id, user_id=user.id)
    return await get_game_detail(session, game_id, viewer_id=user.id)


@router.post("/waitlist", responses=describe_errors(*JOIN_ERRORS, errors.WaitlistFullError))
async def join_waitlist(game_id: ItemId, user: CurrentUser, session: DbSession) -> GameDetail:
    """Queue for a full game. When a seat is free, the user takes it and `role` is `joined`."""
    await participation.join_waitlist(session, game_id, user_id=user.id)
    return await get_game_detail(session, game_id, viewer_id=user.id)


@router.post("/leave", responses=describe_errors(*CHANGE_ERRORS, errors.OrganizerCannotLeaveError))
async def leave_game(game_id: ItemId, user: CurrentUser, session: DbSession) -> GameDetail:
    """Leave the game, with any guests, or its waitlist."""
    await participation.leave_game(session, game_id, user_id=user.id)
    return await get_game_detail(session, game_id, viewer_id=user.id)


@router.put("/guests", responses=describe_errors(*CHANGE_ERRORS, *GUEST_ERRORS))
async def set_guest_count(
    game_id: ItemId, guests: GuestUpdate, user: CurrentUser, session: DbSession
) -> GameDetail:
    await participation.set_guest_count(session, game_id, user_id=user.id, guest_count=guests.guest_count)
    return await get_game_detail(session, game_id, viewer_id=user.id)


@router.delete("/players/{player_id}", responses=describe_errors(*CHANGE_ERRORS, *REMOVAL_ERRORS))
async def remove_player(
    game_id: ItemId, player_id: UUID, user: CurrentUser, session: DbSession
) -> GameDetail:
    """Remove a player and their guests, and notify the player, who cannot join this game again."""
    await participation.remove_player(session, game_id, user_id=user.id, player_id=player_id)
    return await get_game_detail(session, game_id, viewer_id=user.id)
