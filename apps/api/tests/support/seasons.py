from io import BytesIO

import pytest
from openpyxl import Workbook

from tests.support.tournaments import HOST_FIELDS

HEADER = ["Date", "Heure", "Concours", "Formule", "Catégorie", "Mise"]
ROW_CELLS = dict(
    zip(HEADER, ["19/06/2027", "14h30", "Coupe d’été", "Doublette", "Mixte", "7,50"], strict=True)
)


def encode_csv(rows, *, delimiter=";", encoding="utf-8", line_end="\r\n"):
    return "".join(delimiter.join(row) + line_end for row in rows).encode(encoding)


def encode_workbook(*sheets):
    workbook = Workbook(write_only=True)
    for rows in sheets:
        sheet = workbook.create_sheet()
        for row in rows:
            sheet.append(row)
    buffer = BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


def build_row(**cells):
    return list((ROW_CELLS | cells).values())


class SeasonsApi:
    """The season import routes. Methods named after a route return its response."""

    def __init__(self, client, user):
        self.client = client
        self.user = user

    async def post(self, content, *, path="/season-imports", user=None, **fields):
        headers = (user or self.user).headers
        return await self.client.post(
            path, data=HOST_FIELDS | fields, files={"file": content}, headers=headers
        )

    async def preview(self, content, **fields):
        return await self.post(content, path="/season-imports/preview", **fields)

    async def list_rows(self, content, **fields):
        return (await self.preview(content, **fields)).raise_for_status().json()["rows"]

    async def read_row(self, **cells):
        """Preview a file of one row. Keyword arguments, by column title, override or extend ROW_CELLS."""
        (row,) = await self.list_rows(encode_csv([list(ROW_CELLS | cells), build_row(**cells)]))
        return row


@pytest.fixture
def seasons(client, user):
    return SeasonsApi(client, user)
