from datetime import timedelta

import pytest

from tests.support.games import format_time
from tests.support.responses import get_refusal


@pytest.fixture
async def followed_id(tournaments, organizer, user, register_device):
    await register_device(user, locale="fr")
    return await tournaments.create(organizer, followers=[user])


async def test_following_twice_counts_once(tournaments, user, followed_id):
    response = await tournaments.follow(followed_id, user)

    assert (response.json()["role"], response.json()["followerCount"]) == ("following", 1)


async def test_unfollowing_twice_succeeds(tournaments, user, followed_id):
    await tournaments.unfollow(followed_id, user)

    response = await tournaments.unfollow(followed_id, user)

    assert (response.json()["role"], response.json()["followerCount"]) == (None, 0)


async def test_announcer_does_not_become_a_follower(tournaments, organizer, followed_id):
    response = await tournaments.follow(followed_id, organizer)

    assert (response.json()["role"], response.json()["followerCount"]) == ("organizing", 1)


async def test_detail_names_no_follower(tournaments, organizer, user, followed_id):
    detail = str(await tournaments.get_detail(followed_id, organizer))

    assert str(user.id) not in detail
    assert user.display_name not in detail


async def test_follow_is_refused_after_cancellation(tournaments, organizer, other_user, followed_id):
    await tournaments.cancel(followed_id, organizer)

    assert get_refusal(await tournaments.follow(followed_id, other_user)) == (409, "tournament_cancelled")


async def test_follow_is_refused_after_the_start(tournaments, other_user, followed_id, clock):
    clock.shift(timedelta(days=5))

    assert get_refusal(await tournaments.follow(followed_id, other_user)) == (409, "tournament_past")


async def test_follow_returns_404_for_an_unknown_id(tournaments, user):
    assert get_refusal(await tournaments.follow("unknown", user)) == (404, "tournament_not_found")


async def test_repeated_cancel_pushes_once_in_the_language_of_the_follower(
    tournaments, organizer, followed_id, list_queued_pushes
):
    await tournaments.cancel(followed_id, organizer, reason="Orage")
    await tournaments.cancel(followed_id, organizer, reason="Orage")

    (push,) = await list_queued_pushes()
    assert push["title"] == "Concours annulé"
    assert "Orage" in push["body"]


@pytest.mark.parametrize(
    ("fields", "expected_marks", "expected_push_count"),
    [
        ({"startAt": format_time(days=6)}, ["time_changed"], 1),
        ({"lat": 45.77}, ["pitch_changed"], 1),
        ({"startAt": format_time(days=6), "pitchName": "Clos Jouve"}, ["pitch_changed", "time_changed"], 1),
        ({"description": "Buvette"}, [], 0),
    ],
)
async def test_edit_notifies_followers_of_a_new_time_or_pitch(
    tournaments,
    organizer,
    user,
    followed_id,
    list_agenda_items,
    list_queued_pushes,
    fields,
    expected_marks,
    expected_push_count,
):
    await tournaments.update(followed_id, organizer, **fields)

    (item,) = await list_agenda_items(user)
    assert item["unseenChanges"] == expected_marks
    assert len(await list_queued_pushes()) == expected_push_count
