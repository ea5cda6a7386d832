from sqlalchemy import BigInteger, Double, Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from cochonnet.core.models import Base

# Queries repeat these predicates as literal SQL, so that prepared statements can use the partial indexes.
IS_TOWN = text("places.kind = 'town'")
IS_PITCH = text("places.kind = 'pitch'")
IS_MAJOR_KEY = text("population >= 15000 AND (kind <> 'alias' OR population >= 200000)")
IS_LOCAL_KEY = text("kind <> 'alias'")


class Place(Base):
    """A town, pitch or campsite. `source` is the load that owns the row, and replaces it when repeated."""

    __tablename__ = "places"
    __table_args__ = (
        Index(
            "ix_places_town_point", text("point(lng, lat)"), postgresql_using="gist", postgresql_where=IS_TOWN
        ),
        Index("ix_places_town_country", "country_code", "population", postgresql_where=IS_TOWN),
        Index("ix_places_pitch_geohash", "geohash", postgresql_where=IS_PITCH),
    )

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True, autoincrement=False)
    source: Mapped[str]
    kind: Mapped[str]
    name: Mapped[str]
    lat: Mapped[float] = mapped_column(Double)
    lng: Mapped[float] = mapped_column(Double)
    geohash: Mapped[str] = mapped_column(Text(collation="C"))
    country_code: Mapped[str | None]
    region: Mapped[str | None]
    population: Mapped[int]
    locality: Mapped[str | None]
    postcode: Mapped[str | None]
    address: Mapped[str | None]


class PlaceKey(Base):
    """One normalized spelling of a place, with copies of the columns that candidate selection sorts by.

    `place_id` has no foreign key: the postcodes that an import adds to a town outlive a reload of that town.
    """

    __tablename__ = "place_keys"
    __table_args__ = (
        Index("ix_place_keys_key", "key", text("population DESC")),
        Index(
            "ix_place_keys_major",
            "key",
            postgresql_include=["population", "place_id", "kind"],
            postgresql_where=IS_MAJOR_KEY,
        ),
        Index(
            "ix_place_keys_local",
            "cell",
            "key",
            postgresql_include=["population", "lat", "lng", "place_id", "kind"],
            postgresql_where=IS_LOCAL_KEY,
        ),
    )
    # A database primary key would be a fourth index on a million rows that no query reads.
    __mapper_args__ = {"primary_key": ["key", "place_id", "source"]}  # noqa: RUF012 (declared by SQLAlchemy)

    key: Mapped[str] = mapped_column(Text(collation="C"))
    place_id: Mapped[int] = mapped_column(BigInteger)
    source: Mapped[str]
    kind: Mapped[str]
    population: Mapped[int]
    cell: Mapped[str] = mapped_column(Text(collation="C"))
    lat: Mapped[float] = mapped_column(Double)
    lng: Mapped[float] = mapped_column(Double)
