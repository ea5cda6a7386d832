from typing import Annotated

from pydantic import Field

from cochonnet.core.item_id import ItemId
from cochonnet.core.schemas import MULTI_LINE, Schema
from cochonnet.modules.moderation.models import ReportReason, ReportTargetType
from cochonnet.modules.users.schemas import PublicUser


class ReportCreate(Schema):
    target_type: ReportTargetType
    target_id: ItemId
    reason: ReportReason
    comment: Annotated[str, Field(max_length=500), MULTI_LINE] | None = None


class BlockList(Schema):
    users: list[PublicUser]
    hidden_game_ids: list[str] = Field(
        description="The upcoming games of these users, to filter out of map queries sent without a token"
    )
