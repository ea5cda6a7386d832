from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from cochonnet.core.schemas import SINGLE_LINE, Schema
from cochonnet.modules.users.models import Provider

MIN_DISPLAY_NAME_LENGTH = 2
MAX_DISPLAY_NAME_LENGTH = 30


class PublicUser(Schema):
    """What other people see of a user."""

    id: UUID
    display_name: str


class Profile(PublicUser):
    provider: Provider
    needs_display_name: bool
    created_at: datetime


class ProfileUpdate(Schema):
    display_name: Annotated[
        str, Field(min_length=MIN_DISPLAY_NAME_LENGTH, max_length=MAX_DISPLAY_NAME_LENGTH), SINGLE_LINE
    ]
