import pytest
from sqlalchemy import text

from tests.support.tournaments import encode_image


@pytest.fixture
async def approved_id(tournaments, user, set_tournament_flags):
    tournament_id = await tournaments.create(user, poster=encode_image())
    await set_tournament_flags(tournament_id, is_approved=True)
    return tournament_id


async def test_no_request_sets_the_approval(tournaments, user):
    tournament_id = await tournaments.create(user, approved=True, isApproved=True)

    response = await tournaments.update(tournament_id, user, approved=True, isApproved=True, name="Approved")

    assert response.json()["approved"] is False


async def test_statement_in_the_moderator_mail_approves(tournaments, user, list_queued_mails, db_session):
    tournament_id = await tournaments.create(user)
    (mail,) = await list_queued_mails()

    await db_session.execute(text(mail["body"].splitlines()[-1]))

    assert (await tournaments.get_detail(tournament_id))["approved"] is True


@pytest.mark.parametrize(
    "fields",
    [
        {"name": "Grand Prix"},
        {"organizerPhone": "01 99 00 12 34"},
        {"poster": encode_image(color="blue")},
        {"removePoster": True},
    ],
)
async def test_reviewed_change_clears_the_approval_and_mails_again(
    tournaments, user, approved_id, list_queued_mails, fields
):
    response = await tournaments.update(approved_id, user, **fields)

    assert response.json()["approved"] is False
    assert len(await list_queued_mails()) == 2


@pytest.mark.parametrize(
    "fields",
    [
        {"entryFee": "12"},
        {"name": "Open de Lyon"},
        {"organizerPhone": "+33639981234"},
        {"poster": encode_image()},
    ],
)
async def test_other_change_keeps_the_approval(tournaments, user, approved_id, fields):
    response = await tournaments.update(approved_id, user, **fields)

    assert response.json()["approved"] is True
