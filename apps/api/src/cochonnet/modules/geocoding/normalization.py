"""Reduces names and queries to search keys that ignore case, accents, punctuation and spacing."""

import re
import unicodedata

MAX_KEY_LENGTH = 60

STOP_WORDS = frozenset(
    {
        "a",
        "au",
        "aux",
        "d",
        "de",
        "del",
        "des",
        "di",
        "du",
        "en",
        "et",
        "l",
        "la",
        "le",
        "les",
        "of",
        "sur",
        "the",
    }
)

_ABBREVIATIONS = {"st": "saint", "ste": "sainte", "sts": "saints", "stes": "saintes", "mt": "mont"}
_ASCII_WORD = re.compile(r"[a-z0-9]+")
# Latin, Greek and Cyrillic accents, then Hebrew and Arabic vowel points. Marks of other scripts are spelling.
_OPTIONAL_MARKS = re.compile("[\u0300-\u036f\u0591-\u05bd\u064b-\u0655]")
# Letters that Unicode does not decompose, and apostrophes that it classifies as letters.
_LETTER_REPLACEMENTS = str.maketrans(
    {"œ": "oe", "æ": "ae", "ø": "o", "ł": "l", "đ": "d", "ð": "d", "ħ": "h", "þ": "th", "\u0131": "i"}
    | {"\u02bb": " ", "\u02bc": " "}
)


def split_words(text: str) -> list[str]:
    """Return the normalized words of `text`.

    An abbreviation is expanded only before another word: a final "st" may be the start of "Strasbourg".
    """
    words = _ASCII_WORD.findall(text.lower()) if text.isascii() else _split_unicode_words(text)
    return [_ABBREVIATIONS.get(word, word) for word in words[:-1]] + words[-1:]


def build_search_key(text: str) -> str:
    return join_words(split_words(text))


def join_words(words: list[str]) -> str:
    return "".join(words)[:MAX_KEY_LENGTH]


def build_inner_word_keys(name: str) -> list[str]:
    """Return one key per significant word after the first, so that "malo" finds "Saint-Malo"."""
    words = split_words(name)
    return [
        join_words(words[index:])
        for index, word in enumerate(words)
        if index > 0 and word not in STOP_WORDS and not word[0].isdigit()
    ]


def _split_unicode_words(text: str) -> list[str]:
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    folded = _OPTIONAL_MARKS.sub("", decomposed).translate(_LETTER_REPLACEMENTS)
    return "".join(char if unicodedata.category(char)[0] in "LMN" else " " for char in folded).split()
