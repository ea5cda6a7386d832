"""The multipart bodies of the tournament routes."""

from typing import Annotated

from fastapi import Depends, Form, Request, UploadFile
from pydantic.alias_generators import to_camel

from cochonnet.modules.tournaments.schemas import TournamentCreate, TournamentUpdate

CLEARABLE_FIELDS = ("club_name", "description", "pitch_name", "address")


class TournamentCreateForm(TournamentCreate):
    poster: UploadFile | None = None


class TournamentUpdateForm(TournamentUpdate):
    """An omitted field keeps its value. An empty clubName, description, pitchName or address clears it."""

    poster: UploadFile | None = None


async def read_update_form(
    request: Request, form: Annotated[TournamentUpdateForm, Form(media_type="multipart/form-data")]
) -> TournamentUpdateForm:
    """Restore the empty fields, which FastAPI treats as omitted."""
    raw_form = await request.form()
    return form.model_copy(
        update={name: "" for name in CLEARABLE_FIELDS if raw_form.get(to_camel(name)) == ""}
    )


CreateForm = Annotated[TournamentCreateForm, Form(media_type="multipart/form-data")]
UpdateForm = Annotated[TournamentUpdateForm, Depends(read_update_form)]
