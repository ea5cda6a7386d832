from fastapi import APIRouter, Request, Response

from cochonnet.core.dependencies import DbSession, ReadConnection
from cochonnet.core.errors import UnauthorizedError, describe_errors
from cochonnet.core.idempotency import IdempotencyKey
from cochonnet.core.item_id import ItemId
from cochonnet.modules.games import editing, participation_router, posting, service
from cochonnet.modules.games.errors import GameCancelledError, GameNotFoundError, NotOrganizerError
from cochonnet.modules.games.map_service import query_game_map
from cochonnet.modules.games.participation_router import CHANGE_ERRORS
from cochonnet.modules.games.schemas import (
    GameCancellation,
    GameCreate,
    GameDetail,
    GameMapQuery,
    GameMapResult,
    GameUpdate,
)
from cochonnet.modules.map_query.dependencies import get_cluster_cache, provide_cluster_cache
from cochonnet.modules.map_query.query_parser import MapQueryParser
from cochonnet.modules.users.dependencies import CurrentUser, OptionalUser, OptionalUserId

MAP_QUERY_PARSER = MapQueryParser(GameMapQuery)

router = APIRouter(tags=["games"], lifespan=provide_cluster_cache)


@router.get(
    "/games",
    response_model=GameMapResult,
    responses=describe_errors(UnauthorizedError),
    openapi_extra=MAP_QUERY_PARSER.openapi_extra,
)
async def list_games(request: Request, viewer_id: OptionalUserId, connection: ReadConnection) -> Response:
    """List the upcoming games in `bounds`. With a token, those of blocked organizers are left out."""
    query = MAP_QUERY_PARSER.parse_query(request)
    body = await query_game_map(
        connection, query, viewer_id=viewer_id, cluster_cache=get_cluster_cache(request)
    )
    return Response(body, media_type="application/json")


@router.post("/games", status_code=201, responses=describe_errors(*CHANGE_ERRORS, GameCancelledError))
async def create_game(
    draft: GameCreate, user: CurrentUser, session: DbSession, idempotency_key: IdempotencyKey = None
) -> GameDetail:
    """Post `weekCount` weekly games, and return the first."""
    game_id = await posting.post_games(session, draft, organizer_id=user.id, idempotency_key=idempotency_key)
    return await service.get_game_detail(session, game_id, viewer_id=user.id)


@router.get("/games/{game_id}", responses=describe_errors(UnauthorizedError, GameNotFoundError))
async def get_game(game_id: ItemId, viewer: OptionalUser, session: DbSession) -> GameDetail:
    return await service.get_game_detail(session, game_id, viewer_id=viewer.id if viewer else None)


@router.patch(
    "/games/{game_id}", responses=describe_errors(*CHANGE_ERRORS, NotOrganizerError, GameCancelledError)
)
async def update_game(
    game_id: ItemId, update: GameUpdate, user: CurrentUser, session: DbSession
) -> GameDetail:
    await editing.update_game(session, game_id, update, user_id=user.id)
    return await service.get_game_detail(session, game_id, viewer_id=user.id)


@router.post("/games/{game_id}/cancel", responses=describe_errors(*CHANGE_ERRORS, NotOrganizerError))
async def cancel_game(
    game_id: ItemId, user: CurrentUser, session: DbSession, cancellation: GameCancellation | None = None
) -> GameDetail:
    reason = cancellation.reason if cancellation else None
    await editing.cancel_game(session, game_id, user_id=user.id, reason=reason)
    return await service.get_game_detail(session, game_id, viewer_id=user.id)


router.include_router(participation_router.router)
