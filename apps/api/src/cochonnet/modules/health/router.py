from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from cochonnet.core.dependencies import ReadConnection
from cochonnet.core.schemas import Schema

router = APIRouter(prefix="/health", tags=["health"])


class Health(Schema):
    status: Literal["ok"] = "ok"


@router.get("/live")
@router.head("/live", include_in_schema=False)
async def check_liveness() -> Health:
    """The process is running."""
    return Health()


@router.get("/ready")
@router.head("/ready", include_in_schema=False)
async def check_readiness(connection: ReadConnection) -> Health:
    """The process can reach the database."""
    await connection.execute(select(1))
    return Health()
