import pytest

from cochonnet.modules.notifications.notices import Notice, NoticeKind, render_notice
from tests.support.settings import FROZEN_TIME


@pytest.mark.parametrize(
    ("locale", "expected_title", "expected_body"),
    [
        ("en-GB", "Game cancelled", "Place Bellecour, Monday 1 March at 10:00"),
        ("fr-CA", "Partie annulée", "Place Bellecour, lundi 1 mars à 10:00"),
        ("de", "Game cancelled", "Place Bellecour, Monday 1 March at 10:00"),
    ],
)
async def test_push_is_in_the_language_of_the_device(
    user, register_device, queue_notice, list_queued_pushes, locale, expected_title, expected_body
):
    await register_device(user, locale=locale)

    await queue_notice(user)

    [push] = await list_queued_pushes()
    assert (push["title"], push["body"]) == (expected_title, expected_body)


def test_notice_gives_the_time_at_the_pitch_and_the_reason():
    notice = Notice(
        kind=NoticeKind.GAME_CANCELLED,
        item_name="Lumphini",
        start_at=FROZEN_TIME,
        time_zone="Asia/Bangkok",
        reason="{rain}",
    )

    assert render_notice(notice, "en").body == "Lumphini, Monday 1 March at 16:00\n{rain}"


@pytest.mark.parametrize("kind", NoticeKind)
def test_every_notice_is_translated(kind):
    notice = Notice(kind=kind, item_name="Place Bellecour", start_at=FROZEN_TIME, time_zone="Europe/Paris")

    assert render_notice(notice, "fr").title != render_notice(notice, "en").title
