from textwrap import indent
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.modules.moderation import repository
from cochonnet.modules.moderation.errors import UserNotFoundError
from cochonnet.modules.moderation.schemas import ReportCreate
from cochonnet.modules.moderation.targets import TARGET_FINDERS, ReportTarget
from cochonnet.modules.notifications.service import enqueue_moderator_mail

HIDE_STATEMENT = "UPDATE {table_name} SET is_hidden = true WHERE id = '{item_id}';"
SUSPEND_STATEMENT = "UPDATE users SET is_suspended = true WHERE id = '{user_id}';"


async def submit_report(
    session: AsyncSession, report: ReportCreate, *, reporter_id: UUID, public_url: str
) -> None:
    """Store the report and mail the moderator. Repeating a report sends no second mail."""
    target = await TARGET_FINDERS[report.target_type](session, report.target_id)
    if target.author_id and not await repository.retain_user(session, target.author_id):
        raise UserNotFoundError
    if await repository.add_report(
        session, report, reporter_id=reporter_id, reported_user_id=target.author_id
    ):
        await enqueue_moderator_mail(
            session,
            subject=f"Reported {report.target_type} ({report.reason}): {target.title}",
            body=compose_mail_body(report, target, reporter_id=reporter_id, public_url=public_url),
        )


def quote_text(text: str) -> str:
    """Mark every line as a user's text, so that none can pass for a statement to run."""
    return indent(text, "> ", predicate=lambda _: True)


def compose_mail_body(
    report: ReportCreate, target: ReportTarget, *, reporter_id: UUID, public_url: str
) -> str:
    paragraphs = [
        f"User {reporter_id} reported this {report.target_type} (reason: {report.reason}):",
        quote_text(f"{target.title}\n{target.text}".strip()),
    ]
    if report.comment:
        paragraphs += ["Their comment:", quote_text(report.comment)]
    if target.table_name:
        paragraphs += [
            f"{public_url}/{report.target_type}/{report.target_id}",
            "To hide it everywhere, run in the database console:",
            HIDE_STATEMENT.format(table_name=target.table_name, item_id=report.target_id),
        ]
    if target.author_id:
        paragraphs += ["To suspend the account:", SUSPEND_STATEMENT.format(user_id=target.author_id)]
    return "\n\n".join(paragraphs)
