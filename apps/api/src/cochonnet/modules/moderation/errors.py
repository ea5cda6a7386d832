from cochonnet.core.errors import ApiError


class UserNotFoundError(ApiError):
    status_code = 404
    code = "user_not_found"
    message = "The user does not exist"


class CannotBlockSelfError(ApiError):
    status_code = 409
    code = "cannot_block_self"
    message = "userId is the caller's own id"
