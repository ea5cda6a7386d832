from cochonnet.core.errors import ApiError


class AccountSuspendedError(ApiError):
    status_code = 403
    code = "account_suspended"
    message = "A moderator suspended the account"
