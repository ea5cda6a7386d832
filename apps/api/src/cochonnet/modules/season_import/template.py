"""The workbook that a club fills in: column titles, drop-down lists and a sheet of instructions."""

from dataclasses import dataclass
from io import BytesIO

from openpyxl import Workbook
from openpyxl.styles import Font, PatternFill
from openpyxl.utils import get_column_letter
from openpyxl.worksheet.datavalidation import DataValidation
from openpyxl.worksheet.worksheet import Worksheet

from cochonnet.core.language import Language
from cochonnet.modules.season_import.parsing.table import MAX_ROW_COUNT


@dataclass(frozen=True)
class TemplateColumn:
    title: str
    width: int
    hint: str
    choices: str | None = None


SHEET_NAMES = {"en": ("Season", "Help"), "fr": ("Saison", "Aide")}
COLUMNS = {
    "en": (
        TemplateColumn("Date", 16, "With the year, such as 12 June 2027"),
        TemplateColumn("Time", 10, "Local start time, such as 14:30"),
        TemplateColumn("Name", 40, "Up to 80 characters"),
        TemplateColumn("Format", 14, "Pick from the list", "Singles,Doubles,Triples,Mêlée,Other"),
        TemplateColumn("Category", 16, "Empty means open", "Open,Women,Veterans,Youth,Mixed,Other"),
        TemplateColumn("Entry fee", 12, "In the pitch’s currency, such as 7.50, or “free”"),
        TemplateColumn("Unit", 12, "Empty means per team", "Per team,Per player"),
        TemplateColumn("Description", 60, "Optional, up to 500 characters"),
    ),
    "fr": (
        TemplateColumn("Date", 16, "Avec l’année, par exemple 12/06/2027"),
        TemplateColumn("Heure", 10, "Heure locale de début, par exemple 14h30"),
        TemplateColumn("Concours", 40, "Son nom, 80 caractères au plus"),
        TemplateColumn(
            "Formule", 14, "À choisir dans la liste", "Tête-à-tête,Doublette,Triplette,Mêlée,Autre"
        ),
        TemplateColumn(
            "Catégorie", 16, "Vide : ouvert à tous", "Ouvert à tous,Féminin,Vétérans,Jeunes,Mixte,Autre"
        ),
        TemplateColumn("Engagement", 14, "Dans la monnaie du terrain, par exemple 7,50, ou « gratuit »"),
        TemplateColumn("Unité", 12, "Vide : par équipe", "Par équipe,Par joueur"),
        TemplateColumn("Description", 60, "Facultative, 500 caractères au plus"),
    ),
}


def build_template(language: Language) -> bytes:
    """The table has no example row, which could be announced by mistake."""
    workbook = Workbook()
    season_sheet, help_sheet = workbook.worksheets[0], workbook.create_sheet()
    season_sheet.title, help_sheet.title = SHEET_NAMES[language]
    season_sheet.freeze_panes = "A2"
    help_sheet.column_dimensions["A"].width = 16
    help_sheet.column_dimensions["B"].width = 70
    for number, column in enumerate(COLUMNS[language], start=1):
        add_column(season_sheet, number, column)
        help_sheet.append([column.title, column.hint])
    buffer = BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


def add_column(sheet: Worksheet, number: int, column: TemplateColumn) -> None:
    letter = get_column_letter(number)
    sheet.column_dimensions[letter].width = column.width
    title_cell = sheet.cell(row=1, column=number, value=column.title)
    title_cell.font = Font(bold=True)
    title_cell.fill = PatternFill("solid", fgColor="ECFCCB")
    validation = DataValidation(
        sqref=f"{letter}2:{letter}{MAX_ROW_COUNT + 1}", prompt=column.hint, showInputMessage=True
    )
    if column.choices:
        validation.type, validation.formula1 = "list", f'"{column.choices}"'
    sheet.add_data_validation(validation)
