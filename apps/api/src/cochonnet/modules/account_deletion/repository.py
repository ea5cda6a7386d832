from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession


async def lock_account_deletion(session: AsyncSession) -> None:
    """Run one deletion at a time: two that share games would each wait for a row that the other holds."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext("account_deletion"))))
