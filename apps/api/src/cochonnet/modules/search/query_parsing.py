"""Splits what a person typed into a name, a street and the words that say where."""

import re
from typing import NamedTuple

from cochonnet.modules.geocoding.normalization import STOP_WORDS, split_words

_MAX_TOWN_WORDS = 5
_POSTCODE = re.compile(r"\b\d{5}\b|(?<=\s)\d{4}\b|^\d{4}(?=\s\S+$)")
_HOUSE_NUMBER = re.compile(r"\d{1,4}(?:[a-z]|bis|ter)?")
_LEADING_NUMBER = re.compile(r"(?P<number>\d{4,5},? )(?P<street>[^,]+ [^,]+)")
_STREET_SUFFIXES = ("strasse", "straat", "gasse", "platz", "gatan", "vej")
_STREET_TYPES = frozenset(
    {"allee", "allees", "av", "avenue", "bd", "boulevard", "chemin", "cours", "esplanade", "impasse"}
    | {"montee", "place", "promenade", "quai", "route", "rte", "rue", "square"}
    | {"ave", "drive", "lane", "rd", "road", "street"}
    | {"avenida", "calle", "carrer", "piazza", "plaza", "rua", "soi", "via", "viale"}
)


class QueryParts(NamedTuple):
    """`subject` is what is sought; `qualifiers` are its postcode, town, region or country, as typed."""

    subject: str
    qualifiers: list[str]

    @property
    def segments(self) -> list[str]:
        return [self.subject, *self.qualifiers]


def split_query(text: str) -> QueryParts:
    """Split `text` at commas, parentheses and a postcode: "Vienne 38200, France" has two qualifiers."""
    # North American house numbers are as long as postcodes: "10905, boulevard Saint-Laurent".
    if (match := _LEADING_NUMBER.match(text)) and is_street_address(match["street"]):
        parts = split_query(text[match.start("street") :])
        return parts._replace(subject=match["number"] + parts.subject)
    separated = _POSTCODE.sub(r",\g<0>,", text)
    segments = [" ".join(segment.split()) for segment in re.split("[,()]", separated) if split_words(segment)]
    if len(segments) > 1 and segments[0].isdigit() and len(segments[0]) > 3:
        segments[:2] = segments[1], segments[0]
    elif len(segments) > 1 and _HOUSE_NUMBER.fullmatch("".join(split_words(segments[0]))):
        segments[:2] = [f"{segments[0]}, {segments[1]}"]
    return QueryParts(segments[0] if segments else "", segments[1:])


def is_street_address(text: str) -> bool:
    """Tell whether `text` has a house number or a street type, and some other word."""
    words = split_words(text)
    return len(words) > 1 and (bool(_HOUSE_NUMBER.fullmatch(words[0])) or any(map(_is_street_type, words)))


def list_trailing_splits(text: str) -> list[QueryParts]:
    """Return each way to read the end of `text` as a qualifier, the longest first.

    The subject must stay complete, so "12 rue de Paris" never yields the town Paris.
    """
    words = text.split()
    first_index = max(1, len(words) - _MAX_TOWN_WORDS)
    return [
        QueryParts(" ".join(words[:index]), [" ".join(words[index:])])
        for index in range(first_index, len(words))
        if _is_complete(split_words(" ".join(words[:index])))
    ]


def _is_street_type(word: str) -> bool:
    return word in _STREET_TYPES or word.endswith(_STREET_SUFFIXES)


def _is_complete(words: list[str]) -> bool:
    has_name = any(not (word in _STREET_TYPES or word in STOP_WORDS or word[0].isdigit()) for word in words)
    return has_name and words[-1] not in STOP_WORDS | {"saint", "sainte", "st", "ste"}
