"""Sign in with Apple on Android and the web, where Apple posts the result to this server."""

from urllib.parse import quote, urlencode

import jwt
from pydantic import AliasPath, BaseModel, Field, ValidationError

from cochonnet.core.errors import NotFoundError
from cochonnet.core.keys import HMAC_ALGORITHM, derive_signing_key
from cochonnet.core.settings import Settings
from cochonnet.modules.auth.apple_client import APPLE_ORIGIN
from cochonnet.modules.auth.errors import InvalidStateError
from cochonnet.modules.auth.schemas import AppleSignInTarget

ANDROID_RETURN_URL = "cochonnet://apple-sign-in"
STATE_KEY_PURPOSE = "apple-state"


class AppleCallback(BaseModel):
    """The form that Apple posts. user is a JSON object, present only at the first authorization."""

    state: str
    id_token: str = ""
    code: str = ""
    user: str = ""
    error: str = ""


class AppleUser(BaseModel):
    first_name: str = Field(validation_alias=AliasPath("name", "firstName"))


def build_callback_url(settings: Settings) -> str:
    return f"{settings.public_url}/auth/apple/callback"


def build_authorization_url(*, target: AppleSignInTarget, nonce: str, settings: Settings) -> str:
    if settings.apple_services_id is None:
        raise NotFoundError("Sign in with Apple is off because APPLE_SERVICES_ID is not set")
    # state needs no expiry of its own: the nonce in it expires.
    signing_key = derive_signing_key(settings.secret_key, STATE_KEY_PURPOSE)
    parameters = {
        "client_id": settings.apple_services_id,
        "redirect_uri": build_callback_url(settings),
        "response_type": "code id_token",
        "response_mode": "form_post",
        "scope": "name",
        "nonce": nonce,
        "state": jwt.encode({"target": target, "nonce": nonce}, signing_key, HMAC_ALGORITHM),
    }
    return f"{APPLE_ORIGIN}/auth/authorize?{urlencode(parameters, quote_via=quote)}"


def build_return_url(callback: AppleCallback, settings: Settings) -> str:
    """Return one of two fixed addresses, with the result in the fragment so that no server logs it."""
    try:
        state = jwt.decode(
            callback.state, derive_signing_key(settings.secret_key, STATE_KEY_PURPOSE), [HMAC_ALGORITHM]
        )
    except jwt.InvalidTokenError as error:
        raise InvalidStateError from error
    is_android = state["target"] == AppleSignInTarget.ANDROID
    return_url = ANDROID_RETURN_URL if is_android else f"{settings.public_url}/apple-sign-in"
    return (
        f"{return_url}#{urlencode({**_convert_result(callback), 'nonce': state['nonce']}, quote_via=quote)}"
    )


def _convert_result(callback: AppleCallback) -> dict[str, str]:
    if callback.error or not callback.id_token:
        return {"error": "cancelled" if callback.error == "user_cancelled_authorize" else "failed"}
    result = {
        "identityToken": callback.id_token,
        "authorizationCode": callback.code,
        "displayName": _parse_first_name(callback.user),
    }
    return {name: value for name, value in result.items() if value}


def _parse_first_name(user_json: str) -> str:
    try:
        return AppleUser.model_validate_json(user_json).first_name
    except ValidationError:
        return ""
