from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.modules.change_marks.models import ChangeKind
from cochonnet.modules.change_marks.repository import add_change_marks
from cochonnet.modules.games.models import Game
from cochonnet.modules.notifications.notices import Notice, NoticeKind
from cochonnet.modules.notifications.service import enqueue_notice

NOTICE_KINDS = {
    ChangeKind.CANCELLED: NoticeKind.GAME_CANCELLED,
    ChangeKind.TIME_CHANGED: NoticeKind.GAME_CHANGED,
    ChangeKind.PITCH_CHANGED: NoticeKind.GAME_CHANGED,
    ChangeKind.PROMOTED: NoticeKind.WAITLIST_PROMOTED,
    ChangeKind.SEAT_AVAILABLE: NoticeKind.SEAT_REOPENED,
    ChangeKind.REMOVED: NoticeKind.PLAYER_REMOVED,
}


async def notify_users(
    session: AsyncSession, game: Game, *, user_ids: Collection[UUID], changes: Sequence[ChangeKind]
) -> None:
    """Mark `changes` in the users' agendas, and queue one push that describes the first change."""
    if not changes or game.is_hidden:
        return
    await add_change_marks(session, item_kind="game", item_id=game.id, user_ids=user_ids, changes=changes)
    notice = Notice(
        kind=NOTICE_KINDS[changes[0]],
        item_name=game.pitch_name,
        start_at=game.start_at,
        time_zone=game.time_zone,
        reason=game.cancel_reason,
    )
    await enqueue_notice(session, user_ids=user_ids, notice=notice)
