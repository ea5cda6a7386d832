"""Approval is a flag that only a moderator sets, in the database console."""

from collections.abc import Sequence
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.modules.notifications.service import enqueue_moderator_mail
from cochonnet.modules.tournaments.models import Tournament

# Changing one of these attributes clears the approval.
REVIEWED_ATTRIBUTES = frozenset({"name", "poster_version", "organizer_phone"})


def describe_tournament(tournament: Tournament, public_url: str) -> str:
    local_start = tournament.start_at.astimezone(ZoneInfo(tournament.time_zone))
    return (
        f"Name: {tournament.name}\n"
        f"Start: {local_start:%Y-%m-%d %H:%M} ({tournament.time_zone})\n"
        f"Address: {tournament.address}\n"
        f"Phone: {tournament.organizer_phone}\n"
        f"{public_url}/tournament/{tournament.id}"
    )


async def request_approval(session: AsyncSession, tournaments: Sequence[Tournament], public_url: str) -> None:
    """Queue one mail to the moderator for all of the tournaments."""
    subject = (
        f"Tournament awaiting approval: {tournaments[0].name}"
        if len(tournaments) == 1
        else f"{len(tournaments)} tournaments awaiting approval"
    )
    quoted_ids = ", ".join(f"'{tournament.id}'" for tournament in tournaments)
    paragraphs = [
        *(describe_tournament(tournament, public_url) for tournament in tournaments),
        "To approve, run in the database console:",
        f"UPDATE tournaments SET is_approved = true WHERE id IN ({quoted_ids});",  # noqa: S608 (server-made ids)
    ]
    await enqueue_moderator_mail(session, subject=subject, body="\n\n".join(paragraphs))
