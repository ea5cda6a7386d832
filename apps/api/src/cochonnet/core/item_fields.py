"""The field types that games and tournaments share."""

from typing import Annotated, Literal

from pydantic import AfterValidator, Field

from cochonnet.core.schemas import SINGLE_LINE, Latitude, Longitude

MAX_PITCH_NAME_LENGTH = 60

# 6 decimals locate a pitch to 11 cm; more would only inflate map responses.
ROUNDED = AfterValidator(lambda degrees: round(degrees, 6))

ItemKind = Literal["game", "tournament"]
Address = Annotated[str, Field(max_length=200), SINGLE_LINE]
PitchLatitude = Annotated[Latitude, ROUNDED]
PitchLongitude = Annotated[Longitude, ROUNDED]
CancelReason = Annotated[str, Field(max_length=200), SINGLE_LINE]
