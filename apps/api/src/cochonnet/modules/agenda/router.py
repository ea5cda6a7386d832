from typing import Annotated

from fastapi import APIRouter, Query, Response

from cochonnet.core.dependencies import DbSession
from cochonnet.core.errors import RateLimitedError, UnauthorizedError, describe_errors
from cochonnet.modules.agenda import service
from cochonnet.modules.agenda.schemas import Agenda, AgendaQuery, SeenItems
from cochonnet.modules.users.dependencies import AccountOwner, CurrentUser

router = APIRouter(prefix="/me/agenda", tags=["agenda"])


@router.get("", response_model=Agenda, responses=describe_errors(UnauthorizedError))
async def get_agenda(
    query: Annotated[AgendaQuery, Query()], user: CurrentUser, session: DbSession
) -> Response:
    """List the games and tournaments that the user organizes, joined, waits for or follows."""
    return Response(await service.serialize_agenda(session, user.id, query), media_type="application/json")


@router.post("/seen", status_code=204, responses=describe_errors(UnauthorizedError, RateLimitedError))
async def mark_changes_seen(seen: SeenItems, user: AccountOwner, session: DbSession) -> None:
    """Clear the `unseenChanges` of the listed items."""
    await service.mark_changes_seen(session, user.id, seen.items)
