from cochonnet.core.errors import ApiError


class InvalidIdentityTokenError(ApiError):
    # Not 401, which tells clients that their session ended.
    status_code = 400
    code = "invalid_identity_token"
    message = "identityToken failed verification"


class IdentityProviderUnavailableError(ApiError):
    status_code = 502
    code = "identity_provider_unavailable"
    message = "The identity provider's signing keys could not be fetched"


class InvalidStateError(ApiError):
    status_code = 400
    code = "invalid_state"
    message = "state was not issued by this server"
