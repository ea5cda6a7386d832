from cochonnet.core.errors import ApiError


class GameNotFoundError(ApiError):
    status_code = 404
    code = "game_not_found"
    message = "The game does not exist"


class NotOrganizerError(ApiError):
    status_code = 403
    code = "not_organizer"
    message = "Only the organizer can perform this operation"


class GameUnavailableError(ApiError):
    """The organizer removed the user, or one has blocked the other. The response does not say which."""

    status_code = 403
    code = "game_unavailable"
    message = "The user cannot join this game"


class GameFullError(ApiError):
    status_code = 409
    code = "game_full"
    message = "Game just filled up."


class NotEnoughSeatsError(ApiError):
    status_code = 409
    code = "not_enough_seats"
    message = "The additional guests exceed freeSeats"


class WaitlistFullError(ApiError):
    status_code = 409
    code = "waitlist_full"
    message = "The waitlist has reached its maximum length"


class GameCancelledError(ApiError):
    status_code = 409
    code = "game_cancelled"
    message = "The game is cancelled"


class GamePastError(ApiError):
    status_code = 409
    code = "game_past"
    message = "The game's startAt has passed"


class OrganizerCannotLeaveError(ApiError):
    status_code = 409
    code = "organizer_cannot_leave"
    message = "The organizer cannot leave the game, only cancel it"


class NotAPlayerError(ApiError):
    status_code = 409
    code = "not_a_player"
    message = "Only a player of the game can bring guests"
