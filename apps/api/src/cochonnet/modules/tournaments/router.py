from fastapi import APIRouter, Request, Response

from cochonnet.core.dependencies import AppSettings, DbSession, ReadConnection
from cochonnet.core.errors import UnauthorizedError, describe_errors
from cochonnet.core.idempotency import IdempotencyKey
from cochonnet.core.item_id import ItemId
from cochonnet.modules.map_query.dependencies import get_cluster_cache, provide_cluster_cache
from cochonnet.modules.map_query.query_parser import MapQueryParser
from cochonnet.modules.tournaments import announcing, errors, schemas, service
from cochonnet.modules.tournaments.details import get_tournament_detail
from cochonnet.modules.tournaments.forms import CreateForm, UpdateForm
from cochonnet.modules.tournaments.map_service import query_tournament_map
from cochonnet.modules.tournaments.posters.router import router as posters_router
from cochonnet.modules.tournaments.schemas import TournamentDetail
from cochonnet.modules.users.dependencies import WRITE_ERRORS, CurrentUser, OptionalUser

CHANGE_ERRORS = (*WRITE_ERRORS, errors.TournamentNotFoundError)
STATE_ERRORS = (errors.TournamentCancelledError, errors.TournamentPastError)
MAP_QUERY_PARSER = MapQueryParser(schemas.TournamentMapQuery)

router = APIRouter(tags=["tournaments"], lifespan=provide_cluster_cache)
router.include_router(posters_router)


@router.get(
    "/tournaments", response_model=schemas.TournamentMapResult, openapi_extra=MAP_QUERY_PARSER.openapi_extra
)
async def list_tournaments(request: Request, connection: ReadConnection) -> Response:
    """List the upcoming tournaments in `bounds`."""
    query = MAP_QUERY_PARSER.parse_query(request)
    body = await query_tournament_map(connection, query, get_cluster_cache(request))
    return Response(body, media_type="application/json")


@router.post("/tournaments", status_code=201, responses=describe_errors(*CHANGE_ERRORS, *STATE_ERRORS))
async def create_tournament(
    form: CreateForm,
    user: CurrentUser,
    session: DbSession,
    settings: AppSettings,
    idempotency_key: IdempotencyKey = None,
) -> TournamentDetail:
    tournament_id = await announcing.create_tournament(
        session,
        announcer_id=user.id,
        fields=form,
        poster_content=await form.poster.read() if form.poster else None,
        idempotency_key=idempotency_key,
        public_url=settings.public_url,
    )
    return await get_tournament_detail(session, tournament_id=tournament_id, viewer_id=user.id)


@router.get(
    "/tournaments/{tournament_id}",
    responses=describe_errors(UnauthorizedError, errors.TournamentNotFoundError),
)
async def get_tournament(tournament_id: ItemId, viewer: OptionalUser, session: DbSession) -> TournamentDetail:
    viewer_id = viewer.id if viewer else None
    return await get_tournament_detail(session, tournament_id=tournament_id, viewer_id=viewer_id)


@router.patch(
    "/tournaments/{tournament_id}",
    responses=describe_errors(*CHANGE_ERRORS, *STATE_ERRORS, errors.NotAnnouncerError),
)
async def update_tournament(
    tournament_id: ItemId, user: CurrentUser, form: UpdateForm, session: DbSession, settings: AppSettings
) -> TournamentDetail:
    """A new name, poster or phone number clears the approval."""
    await service.update_tournament(
        session,
        tournament_id=tournament_id,
        user_id=user.id,
        update=form,
        poster_content=await form.poster.read() if form.poster else None,
        public_url=settings.public_url,
    )
    return await get_tournament_detail(session, tournament_id=tournament_id, viewer_id=user.id)


@router.post(
    "/tournaments/{tournament_id}/cancel",
    responses=describe_errors(*CHANGE_ERRORS, errors.TournamentPastError, errors.NotAnnouncerError),
)
async def cancel_tournament(
    tournament_id: ItemId,
    user: CurrentUser,
    session: DbSession,
    cancellation: schemas.TournamentCancellation | None = None,
) -> TournamentDetail:
    reason = cancellation.reason if cancellation else None
    await service.cancel_tournament(session, tournament_id=tournament_id, user_id=user.id, reason=reason)
    return await get_tournament_detail(session, tournament_id=tournament_id, viewer_id=user.id)


@router.post("/tournaments/{tournament_id}/follow", responses=describe_errors(*CHANGE_ERRORS, *STATE_ERRORS))
async def follow_tournament(tournament_id: ItemId, user: CurrentUser, session: DbSession) -> TournamentDetail:
    await service.follow_tournament(session, tournament_id=tournament_id, user_id=user.id)
    return await get_tournament_detail(session, tournament_id=tournament_id, viewer_id=user.id)


@router.post("/tournaments/{tournament_id}/unfollow", responses=describe_errors(*CHANGE_ERRORS))
async def unfollow_tournament(
    tournament_id: ItemId, user: CurrentUser, session: DbSession
) -> TournamentDetail:
    await service.unfollow_tournament(session, tournament_id=tournament_id, user_id=user.id)
    return await get_tournament_detail(session, tournament_id=tournament_id, viewer_id=user.id)
