from uuid import uuid4

import pytest
from sqlalchemy import func, select, text

from cochonnet.modules.moderation.models import Report
from tests.support.responses import get_refusal


@pytest.fixture
async def target_ids(games, tournaments, organizer):
    return {
        "game": await games.create(organizer),
        "tournament": await tournaments.create(organizer),
        "user": str(organizer.id),
    }


@pytest.fixture
def send_report(client, user, target_ids):
    def send(target_type, **fields):
        body = {"targetType": target_type, "targetId": target_ids[target_type], "reason": "spam"} | fields
        return client.post("/reports", json=body, headers=user.headers)

    return send


@pytest.fixture
def list_report_mails(list_queued_mails):
    async def list_mails():
        return [mail for mail in await list_queued_mails() if mail["subject"].startswith("Reported")]

    return list_mails


def list_statements(mail):
    return [line for line in mail["body"].splitlines() if line.startswith("UPDATE")]


@pytest.mark.parametrize(
    ("target_type", "expected_subject"),
    [
        ("game", "Reported game (spam): Place Bellecour"),
        ("tournament", "Reported tournament (spam): Open de Lyon"),
        ("user", "Reported user (spam): César"),
    ],
)
async def test_report_mails_the_moderator(send_report, list_report_mails, target_type, expected_subject):
    response = await send_report(target_type)

    assert response.status_code == 204
    assert [mail["subject"] for mail in await list_report_mails()] == [expected_subject]


@pytest.mark.parametrize(
    ("second_fields", "expected_mail_count"),
    [({}, 1), ({"reason": "offensive"}, 2), ({"comment": "Again"}, 2)],
)
async def test_second_report_is_mailed_only_if_it_differs(
    send_report, list_report_mails, second_fields, expected_mail_count
):
    await send_report("game")

    await send_report("game", **second_fields)

    assert len(await list_report_mails()) == expected_mail_count


@pytest.mark.parametrize("target_type", ["game", "tournament", "user"])
@pytest.mark.parametrize("target_id", ["unknown", str(uuid4())], ids=["text", "uuid"])
async def test_report_returns_404_for_an_unknown_target(send_report, target_type, target_id):
    assert get_refusal(await send_report(target_type, targetId=target_id)) == (
        404,
        f"{target_type}_not_found",
    )


@pytest.mark.parametrize("target_type", ["game", "tournament"])
async def test_first_statement_of_the_mail_hides_the_item(
    client, send_report, list_report_mails, db_session, target_ids, target_type
):
    await send_report(target_type)
    (mail,) = await list_report_mails()

    await db_session.execute(text(list_statements(mail)[0]))

    assert (await client.get(f"/{target_type}s/{target_ids[target_type]}")).status_code == 404


async def test_last_statement_of_the_mail_suspends_the_author(
    games, organizer, send_report, list_report_mails, db_session
):
    await send_report("game")
    (mail,) = await list_report_mails()

    await db_session.execute(text(list_statements(mail)[-1]))

    assert get_refusal(await games.post(organizer)) == (403, "account_suspended")


async def test_comment_is_quoted_line_by_line(send_report, list_report_mails):
    await send_report("user", comment="Rude\nUPDATE needed")

    (mail,) = await list_report_mails()
    assert "> Rude\n> UPDATE needed" in mail["body"]


@pytest.mark.parametrize("role", ["reporter", "author"])
async def test_account_deletion_removes_the_report(client, user, organizer, send_report, db_session, role):
    await send_report("game")

    await client.delete("/me", headers={"reporter": user, "author": organizer}[role].headers)

    assert await db_session.scalar(select(func.count()).select_from(Report)) == 0
