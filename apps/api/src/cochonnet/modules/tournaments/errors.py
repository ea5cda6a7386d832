from cochonnet.core.errors import ApiError


class TournamentNotFoundError(ApiError):
    status_code = 404
    code = "tournament_not_found"
    message = "The tournament does not exist"


class NotAnnouncerError(ApiError):
    status_code = 403
    code = "not_announcer"
    message = "Only the announcer can change the tournament"


class TournamentCancelledError(ApiError):
    status_code = 409
    code = "tournament_cancelled"
    message = "The tournament is cancelled"


class TournamentPastError(ApiError):
    status_code = 409
    code = "tournament_past"
    message = "The tournament has already started"
