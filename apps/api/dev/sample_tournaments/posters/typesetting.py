"""Fits text into a rectangle of a poster."""

import textwrap
from dataclasses import dataclass
from enum import Enum
from functools import cache
from importlib.resources import files
from typing import Literal

from PIL import ImageDraw, ImageFont

REFERENCE_FONT_SIZE = 100
LINE_HEIGHT = 1.12


class Typeface(Enum):
    CONDENSED = ("font_fjallaone", "FjallaOne-Regular.ttf")
    SANS = ("font_manrope", "Manrope-ExtraBold.ttf")
    SERIF = ("font_source_serif_pro", "SourceSerifPro-Black.ttf")
    SERIF_ITALIC = ("font_source_serif_pro", "SourceSerifPro-BlackIt.ttf")

    def load_font(self, size: float) -> ImageFont.FreeTypeFont:
        package, file_name = self.value
        return ImageFont.truetype(str(files(package) / "files" / file_name), size)


@dataclass(frozen=True)
class TextBox:
    """A full-width band of the poster, in pixels. `color` names a palette entry."""

    top: int
    height: int
    typeface: Typeface
    color: str
    is_uppercase: bool = False


@cache
def fit_lines(text: str, box: TextBox, width: int) -> tuple[float, tuple[str, ...]]:
    """Return the font size and the line breaks that make `text` largest inside `box`."""
    font = box.typeface.load_font(REFERENCE_FONT_SIZE)
    layouts = {
        tuple(textwrap.wrap(text, column_count, break_long_words=False))
        for column_count in range(1, len(text) + 1)
    }

    def calculate_size(lines: tuple[str, ...]) -> tuple[float, float]:
        size_for_width = REFERENCE_FONT_SIZE * width / max(map(font.getlength, lines))
        return min(size_for_width, box.height / (len(lines) * LINE_HEIGHT)), size_for_width

    best_lines = max(sorted(layouts), key=calculate_size)
    return calculate_size(best_lines)[0], best_lines


def draw_text(
    canvas: ImageDraw.ImageDraw,
    text: str,
    box: TextBox,
    *,
    color: str,
    alignment: Literal["left", "center"],
    left: int,
    width: int,
) -> None:
    size, lines = fit_lines(text.upper() if box.is_uppercase else text, box, width)
    font = box.typeface.load_font(size)
    x, anchor = (left, "lm") if alignment == "left" else (left + width / 2, "mm")
    for index, line in enumerate(lines):
        y = box.top + box.height / 2 + (index - (len(lines) - 1) / 2) * size * LINE_HEIGHT
        canvas.text((x, y), line, fill=color, font=font, anchor=anchor)
