"""The seed file: a JSON array of tournaments, with their poster files in the same directory."""

import json
from collections import Counter
from collections.abc import Sequence
from typing import Annotated

from pydantic import ConfigDict, Field, ValidationError

from cochonnet.core.schemas import SINGLE_LINE
from cochonnet.modules.tournaments import fields
from cochonnet.modules.tournaments.enums import TournamentStatus
from cochonnet.modules.tournaments.schemas import ClubFields, EventFields


class SeedError(Exception):
    """Holds one line for each problem of the file."""

    def __init__(self, problems: Sequence[str]) -> None:
        super().__init__("\n".join(problems))


class SeedRecord(EventFields, ClubFields):
    # A misspelled key would otherwise load as a missing value.
    model_config = ConfigDict(extra="forbid")

    id: Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]{1,64}$")]
    currency: fields.Currency
    organizer_phone: fields.PhoneText | None = None
    poster_url: Annotated[str, Field(max_length=2000), SINGLE_LINE] | None = None
    approved: bool = False
    status: TournamentStatus = TournamentStatus.SCHEDULED


def parse_records(content: bytes) -> tuple[list[SeedRecord], list[str]]:
    """Return the valid records, and a line for each invalid field of the others."""
    try:
        document = json.loads(content)
    except ValueError as error:
        raise SeedError([f"The file is not JSON: {error}"]) from error
    records, problems = [], []
    for position, item in enumerate(document if isinstance(document, list) else [document], start=1):
        try:
            records.append(SeedRecord.model_validate(item))
        except ValidationError as error:
            label = item["id"] if isinstance(item, dict) and "id" in item else f"record {position}"
            problems += [
                ": ".join(map(str, [label, *detail["loc"], detail["msg"]])) for detail in error.errors()
            ]
    id_counts = Counter(record.id for record in records)
    problems += [
        f"{record_id}: id: Appears {count} times" for record_id, count in id_counts.items() if count > 1
    ]
    return [record for record in records if id_counts[record.id] == 1], problems
