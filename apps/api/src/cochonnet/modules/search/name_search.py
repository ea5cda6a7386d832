"""Ranked lookup of one name, as seen from the area that the map shows."""

from sqlalchemy.ext.asyncio import AsyncConnection

from cochonnet.core.geohash import decode_geohash, encode_geohash
from cochonnet.modules.geocoding.normalization import build_search_key
from cochonnet.modules.geocoding.records import KEY_CELL_LENGTH, KeyKind, PlaceKind, PlaceRecord, Point
from cochonnet.modules.geocoding.repository import list_nearest_towns
from cochonnet.modules.search import repository
from cochonnet.modules.search.ranking import Candidate, is_nearby, rank_candidates
from cochonnet.modules.search.typos import build_typo_variants

MIN_KEY_LENGTH = 2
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
        if len(key.encode()) < MIN_KEY_LENGTH:
            return []
        candidates = await repository.list_prefix_candidates(
            self._connection, key=key, cells=self._list_surrounding_cells(), center=self.center or Point(0, 0)
        )
        return rank_candidates(candidates, self.center)

    async def find(self, name: str) -> list[Candidate]:
        """Like find_literal, but tolerate one typo unless `name` is exactly that of a nearby place."""
        candidates = await self.find_literal(name)
        key = build_search_key(name)
        if any(map(self._is_conclusive, candidates)) or not (variants := build_typo_variants(key)):
            return candidates
        candidates += await repository.list_typo_candidates(
            self._connection, variants=variants, match_prefixes=len(key) >= _MIN_TYPO_PREFIX_LENGTH
        )
        return rank_candidates(candidates, self.center)

    async def find_exact_towns(self, name: str) -> list[PlaceRecord]:
        return [
            candidate.place
            for candidate in await self.find_literal(name)
            if candidate.is_exact
            and candidate.place.kind == PlaceKind.TOWN
            and candidate.key_kind != KeyKind.INNER_WORD
        ]

    async def list_central_towns(self) -> list[PlaceRecord]:
        """Return the town at the centre of the map, if a map area is known."""
        return await list_nearest_towns(self._connection, self.center, limit=1) if self.center else []

    def _is_conclusive(self, candidate: Candidate) -> bool:
        return (
            candidate.is_exact
            and candidate.key_kind == KeyKind.NAME
            and is_nearby(candidate.place, self.center)
        )

    def _list_surrounding_cells(self) -> list[str]:
        """Return the key cell of the centre and its neighbours: at least 100 km in every direction in Europe."""
        if self.center is None:
            return []
        offsets = (-_KEY_CELL_DEGREES, 0, _KEY_CELL_DEGREES)
        latitudes = [max(-90, min(90, self.center.lat + offset)) for offset in offsets]
        longitudes = [(self.center.lng + offset + 180) % 360 - 180 for offset in offsets]
        return list({encode_geohash(lat, lng)[:KEY_CELL_LENGTH] for lat in latitudes for lng in longitudes})
