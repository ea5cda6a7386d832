from typing import Annotated

from pydantic import Field

# The id of a game or a tournament in a request. PostgreSQL refuses NUL in text.
ItemId = Annotated[str, Field(pattern=r"^[^\x00]{1,64}$")]
