"""Orders candidates by match quality, population and nearness.

A score point is worth a tenfold population, so the penalties below read as orders of magnitude.
"""

from collections.abc import Iterable
from math import log10
from typing import NamedTuple

from cochonnet.modules.geocoding.distance import calculate_distance_km
from cochonnet.modules.geocoding.records import KeyKind, PlaceRecord, Point

POPULATION_FLOOR = 1000
NEARBY_DISTANCE_KM = 1000

_TYPO_PENALTY = 2.0
# For a whole key, and for the start of one. The start of an alias rarely resembles the name that is shown.
_MATCH_PENALTIES = {
    KeyKind.NAME: (0.0, 1.5),
    KeyKind.POSTCODE: (0.0, 1.5),
    KeyKind.INNER_WORD: (1.25, 2.75),
    KeyKind.ALIAS: (1.25, 3.5),
}
_MAX_NEARNESS_BONUS = 3.0
_NEARNESS_UNIT_KM = 20
_NEARNESS_RANGE_KM = 5000


class Candidate(NamedTuple):
    place: PlaceRecord
    key_kind: KeyKind
    is_prefix: bool
    has_typo: bool

    @property
    def is_exact(self) -> bool:
        return not (self.is_prefix or self.has_typo)


def rank_candidates(candidates: Iterable[Candidate], center: Point | None) -> list[Candidate]:
    """Return the best candidate of each place, best first."""
    best_by_place: dict[int, Candidate] = {}
    for candidate in sorted(candidates, key=lambda item: (-_calculate_score(item, center), item.place.id)):
        best_by_place.setdefault(candidate.place.id, candidate)
    return list(best_by_place.values())


def is_nearby(place: PlaceRecord, center: Point | None) -> bool:
    return center is None or calculate_distance_km(center, place) <= NEARBY_DISTANCE_KM


def _calculate_score(candidate: Candidate, center: Point | None) -> float:
    penalty = _MATCH_PENALTIES[candidate.key_kind][candidate.is_prefix] + _TYPO_PENALTY * candidate.has_typo
    bonus = _calculate_nearness_bonus(calculate_distance_km(center, candidate.place)) if center else 0
    return log10(candidate.place.population + POPULATION_FLOOR) + bonus - penalty


def _calculate_nearness_bonus(distance_km: float) -> float:
    """Fall with the logarithm of `distance_km`, from the full bonus to none at the end of the range."""
    remoteness = log10(1 + distance_km / _NEARNESS_UNIT_KM) / log10(
        1 + _NEARNESS_RANGE_KM / _NEARNESS_UNIT_KM
    )
    return _MAX_NEARNESS_BONUS * max(0.0, 1 - remoteness)
