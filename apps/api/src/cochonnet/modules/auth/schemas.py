from enum import StrEnum
from typing import Annotated

from pydantic import Field

from cochonnet.core.schemas import SINGLE_LINE, Schema
from cochonnet.modules.users.models import Provider
from cochonnet.modules.users.schemas import Profile

Credential = Annotated[str, Field(max_length=8192, pattern=r"^[!-~]+$")]


class IssuedNonce(Schema):
    nonce: str


class SignInRequest(Schema):
    provider: Provider
    identity_token: Credential
    display_name: Annotated[str, Field(max_length=200), SINGLE_LINE] | None = Field(
        default=None, description="The name of a new user, cut to 30 characters. Ignored for an existing user"
    )
    authorization_code: Credential | None = Field(
        default=None, description="Apple only. Exchanged for the token that account deletion revokes"
    )


class SignInResponse(Schema):
    token: str
    user: Profile


class AppleSignInTarget(StrEnum):
    ANDROID = "android"
    WEB = "web"
