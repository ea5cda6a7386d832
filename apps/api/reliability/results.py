from typing import NamedTuple


class Result(NamedTuple):
    """One line of the report. A measurement that cannot fail leaves has_passed at its default."""

    description: str
    has_passed: bool = True
