"""Create the places and their search keys."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "places",
        sa.Column("id", sa.BigInteger, primary_key=True, autoincrement=False),
        sa.Column("source", sa.Text, nullable=False),
        sa.Column("kind", sa.Text, nullable=False),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lng", sa.Double, nullable=False),
        sa.Column("geohash", sa.Text(collation="C"), nullable=False),
        sa.Column("country_code", sa.Text),
        sa.Column("region", sa.Text),
        sa.Column("population", sa.Integer, nullable=False),
        sa.Column("locality", sa.Text),
        sa.Column("postcode", sa.Text),
        sa.Column("address", sa.Text),
    )
    is_town = sa.text("kind = 'town'")
    op.create_index(
        "ix_places_town_point",
        "places",
        [sa.text("point(lng, lat)")],
        postgresql_using="gist",
        postgresql_where=is_town,
    )
    op.create_index(
        "ix_places_town_country", "places", ["country_code", "population"], postgresql_where=is_town
    )
    op.create_index(
        "ix_places_pitch_geohash", "places", ["geohash"], postgresql_where=sa.text("kind = 'pitch'")
    )

    op.create_table(
        "place_keys",
        sa.Column("key", sa.Text(collation="C"), nullable=False),
        sa.Column("place_id", sa.BigInteger, nullable=False),
        sa.Column("source", sa.Text, nullable=False),
        sa.Column("kind", sa.Text, nullable=False),
        sa.Column("population", sa.Integer, nullable=False),
        sa.Column("cell", sa.Text(collation="C"), nullable=False),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lng", sa.Double, nullable=False),
    )
    op.create_index("ix_place_keys_key", "place_keys", ["key", sa.text("population DESC")])
    op.create_index(
        "ix_place_keys_major",
        "place_keys",
        ["key"],
        postgresql_include=["population", "place_id", "kind"],
        postgresql_where=sa.text("population >= 15000 AND (kind <> 'alias' OR population >= 200000)"),
    )
    op.create_index(
        "ix_place_keys_local",
        "place_keys",
        ["cell", "key"],
        postgresql_include=["population", "lat", "lng", "place_id", "kind"],
        postgresql_where=sa.text("kind <> 'alias'"),
    )


def downgrade() -> None:
    op.drop_table("place_keys")
    op.drop_table("places")
