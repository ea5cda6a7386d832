"""Ranked lookup of one name, as seen from the area that the map shows."""

from collections import defaultdict

from sqlalchemy.ext.asyncio import AsyncConnection

from cochonnet.core.geohash import decode_geohash, encode_geohash
from cochonnet.modules.geocoding.normalization import build_search_key
from cochonnet.modules.geocoding.records import KEY_CELL_LENGTH, KeyKind, PlaceRecord, Point
from cochonnet.modules.geocoding.repository import list_nearest_towns, list_towns_by_keys
from cochonnet.modules.search import repository
from cochonnet.modules.search.ranking import Candidate, is_nearby, rank_candidates
from cochonnet.modules.search.typos import build_typo_variants

MAX_RESULT_COUNT = 10
_MIN_KEY_BYTE_COUNT = 2
# A shorter key with a typo is the start of too many names, so it must match one whole.
_MIN_TYPO_PREFIX_LENGTH = 6
_KEY_CELL_DEGREES = 1.40625


class NameSearch:
    def __init__(self, connection: AsyncConnection, geohash: str | None) -> None:
        self._connection = connection
        self.center = Point(*decode_geohash(geohash)) if geohash else None

    async def find_literal(self, name: str) -> list[Candidate]:
        """Return the places that have a key starting with `name`, best first."""
        key = build_search_key(name)
        # One ideograph can be a whole name.
        if len(key.encode()) < _MIN_KEY_BYTE_COUNT:
            return []
        candidates = await repository.list_prefix_candidates(
            self._connection, key=key, cells=self._list_surrounding_cells(), center=self.center or Point(0, 0)
        )
        return rank_candidates(candidates, self.center)

    async def find(self, name: str) -> list[Candidate]:
        """Like find_literal, but tolerate one typo unless nearby places match exactly or fill the list."""
        candidates = await self.find_literal(name)
        key = build_search_key(name)
        if self._is_conclusive(candidates) or not (variants := build_typo_variants(key)):
            return candidates
        candidates += await repository.list_typo_candidates(
            self._connection, variants=variants, match_prefixes=len(key) >= _MIN_TYPO_PREFIX_LENGTH
        )
        return rank_candidates(candidates, self.center)

    async def find_exact_towns(self, names: list[str]) -> dict[str, list[PlaceRecord]]:
        """Return, for each of `names`, the towns with exactly that name, alias or postcode, best first."""
        keys = {name: build_search_key(name) for name in names}
        candidates_by_key = defaultdict(list)
        for key, town in await list_towns_by_keys(self._connection, list(keys.values())):
            key_kind = KeyKind.NAME if build_search_key(town.name) == key else KeyKind.ALIAS
            candidates_by_key[key].append(Candidate(town, key_kind, is_prefix=False, has_typo=False))
        return {
            name: [candidate.place for candidate in rank_candidates(candidates_by_key[key], self.center)]
            for name, key in keys.items()
        }

    async def list_central_towns(self) -> list[PlaceRecord]:
        """Return the town at the centre of the map, if a map area is known."""
        return await list_nearest_towns(self._connection, self.center, limit=1) if self.center else []

    def _is_conclusive(self, candidates: list[Candidate]) -> bool:
        nearby = [candidate for candidate in candidates if is_nearby(candidate.place, self.center)]
        return len(nearby) >= MAX_RESULT_COUNT or any(candidate.is_exact for candidate in nearby)

    def _list_surrounding_cells(self) -> list[str]:
        """Return the four key cells, about 150 km wide, that are nearest to the centre."""
        if self.center is None:
            return []
        offsets = (-_KEY_CELL_DEGREES / 2, _KEY_CELL_DEGREES / 2)
        latitudes = [max(-90, min(90, self.center.lat + offset)) for offset in offsets]
        longitudes = [(self.center.lng + offset + 180) % 360 - 180 for offset in offsets]
        return list({encode_geohash(lat, lng)[:KEY_CELL_LENGTH] for lat in latitudes for lng in longitudes})
