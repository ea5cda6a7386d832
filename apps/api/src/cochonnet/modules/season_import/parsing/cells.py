"""What the cell parsers share."""

import re
import unicodedata

from cochonnet.modules.season_import.enums import ProblemCode


class CellError(Exception):
    def __init__(self, code: ProblemCode) -> None:
        super().__init__(code)
        self.code = code


def fold_text(text: str) -> str:
    """Return `text` in lower case, without accents."""
    decomposed = unicodedata.normalize("NFKD", text.casefold())
    return "".join(character for character in decomposed if not unicodedata.combining(character))


def split_words(text: str) -> list[str]:
    """Return the folded words of `text`, without punctuation."""
    return re.findall(r"[^\W_]+", fold_text(text))
