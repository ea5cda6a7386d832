import json
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.core.clock import get_current_time
from cochonnet.core.cursor import MAX_SORT_KEY, MIN_SORT_KEY, SortKey, decode_cursor, encode_cursor
from cochonnet.core.sql_json import join_json_array
from cochonnet.modules.agenda import repository
from cochonnet.modules.agenda.schemas import AgendaQuery, SeenItem
from cochonnet.modules.change_marks.repository import delete_change_marks

# Large, because the app schedules reminders and works offline from the first upcoming page.
UPCOMING_PAGE_SIZE = 1000
PAST_PAGE_SIZE = 30


async def serialize_agenda(session: AsyncSession, user_id: UUID, query: AgendaQuery) -> str:
    """Return the JSON of an Agenda, assembled from already serialized details."""
    now = get_current_time()
    page_size = PAST_PAGE_SIZE if query.past else UPCOMING_PAGE_SIZE
    first_key = MAX_SORT_KEY if query.past else MIN_SORT_KEY
    after = decode_cursor(query.cursor) if query.cursor else first_key
    entries = await repository.list_entries(
        session, user_id, is_past=query.past, now=now, after=after, limit=page_size + 1
    )
    next_cursor = None
    if len(entries) > page_size:
        last_entry = entries[page_size - 1]
        next_cursor = encode_cursor(SortKey(last_entry.start_at, last_entry.id))

    keys = [(kind, item_id) for kind, item_id, _ in entries[:page_size]]
    details = await repository.list_serialized_details(session, keys, viewer_id=user_id, now=now)
    changes = await repository.list_unseen_changes(session, user_id)
    # A key has no detail when a moderator hid the item between the statements.
    items = (_serialize_item(key[0], *details[key], changes.get(key)) for key in keys if key in details)
    return f'{{"items":{join_json_array(items)},"nextCursor":{json.dumps(next_cursor)}}}'


async def mark_changes_seen(session: AsyncSession, user_id: UUID, items: Sequence[SeenItem]) -> None:
    await delete_change_marks(session, user_id=user_id, items=[(item.kind, item.id) for item in items])


def _serialize_item(kind: str, role: str, detail: str, changes: list[str] | None) -> str:
    unseen_changes = json.dumps(changes) if changes else "[]"
    return f'{{"kind":"{kind}","role":"{role}","unseenChanges":{unseen_changes},"{kind}":{detail}}}'
