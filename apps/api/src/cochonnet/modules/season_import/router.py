from typing import Annotated

from fastapi import APIRouter, Form, Response, UploadFile

from cochonnet.core.dependencies import AppSettings, DbSession
from cochonnet.core.errors import InvalidRequestError, describe_errors
from cochonnet.core.language import Language
from cochonnet.modules.season_import import errors, service
from cochonnet.modules.season_import.schemas import SeasonFields, SeasonImportResult, SeasonPreview
from cochonnet.modules.season_import.template import build_template
from cochonnet.modules.users.dependencies import WRITE_ERRORS, CurrentUser

IMPORT_RESPONSES = describe_errors(
    *WRITE_ERRORS,
    InvalidRequestError,
    errors.SeasonFileTooLargeError,
    errors.SeasonTooManyRowsError,
    errors.SeasonFileUnreadableError,
    errors.SeasonFileEmptyError,
    errors.SeasonSeveralSheetsError,
    errors.SeasonColumnsMissingError,
    errors.SeasonColumnsRepeatedError,
)

router = APIRouter(prefix="/season-imports", tags=["season_import"])


class WorkbookResponse(Response):
    media_type = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"


class SeasonImportForm(SeasonFields):
    file: UploadFile


SeasonForm = Annotated[SeasonImportForm, Form(media_type="multipart/form-data")]


@router.get("/template", response_class=WorkbookResponse)
def get_season_template(language: Language = "en") -> WorkbookResponse:
    disposition = f'attachment; filename="cochonnet-{language}.xlsx"'
    return WorkbookResponse(build_template(language), headers={"Content-Disposition": disposition})


@router.post("/preview", responses=IMPORT_RESPONSES)
async def preview_season(form: SeasonForm, user: CurrentUser, session: DbSession) -> SeasonPreview:
    """Read a CSV or .xlsx file and report each row's values or problems. Nothing is stored."""
    return await service.preview_season(
        session, announcer_id=user.id, fields=form, content=await form.file.read()
    )


@router.post("", responses=IMPORT_RESPONSES)
async def import_season(
    form: SeasonForm, user: CurrentUser, session: DbSession, settings: AppSettings
) -> SeasonImportResult:
    """Announce the valid rows of the file together. Repeating the request creates nothing."""
    return await service.import_season(
        session,
        announcer_id=user.id,
        fields=form,
        content=await form.file.read(),
        public_url=settings.public_url,
    )
