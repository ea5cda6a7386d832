from enum import StrEnum


class PlayFormat(StrEnum):
    SINGLES = "singles"
    DOUBLES = "doubles"
    TRIPLES = "triples"
    MELEE = "melee"
    OTHER = "other"
