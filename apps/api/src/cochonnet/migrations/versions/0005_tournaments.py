"""Create tournaments, their followers and their posters."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "tournaments",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("announcer_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="SET NULL")),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("club_name", sa.Text, nullable=False),
        sa.Column("description", sa.Text, nullable=False),
        sa.Column("licence_required", sa.Boolean, nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("format", sa.Text, nullable=False),
        sa.Column("category", sa.Text, nullable=False),
        sa.Column("entry_fee", sa.Numeric(10, 2), nullable=False),
        sa.Column("entry_fee_unit", sa.Text, nullable=False),
        sa.Column("currency", sa.Text, nullable=False),
        sa.Column("organizer_phone", sa.Text),
        sa.Column("poster_version", sa.Text),
        sa.Column("pitch_name", sa.Text, nullable=False),
        sa.Column("address", sa.Text, nullable=False),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lng", sa.Double, nullable=False),
        sa.Column("geohash", sa.Text(collation="C"), nullable=False),
        sa.Column("time_zone", sa.Text, nullable=False),
        sa.Column("is_cancelled", sa.Boolean, nullable=False),
        sa.Column("cancel_reason", sa.Text),
        sa.Column("is_approved", sa.Boolean, nullable=False),
        sa.Column("is_hidden", sa.Boolean, nullable=False),
        sa.Column("is_archived", sa.Boolean, nullable=False),
        sa.Column("idempotency_key", sa.Text),
        sa.Column("import_key", sa.Text),
        sa.Column("revision", sa.Integer, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.UniqueConstraint("announcer_id", "idempotency_key"),
    )
    op.create_index(
        "ix_tournaments_map",
        "tournaments",
        ["geohash", "start_at"],
        postgresql_include=[
            *("id", "name", "lat", "lng", "time_zone", "format", "category"),
            *("entry_fee", "entry_fee_unit", "currency", "is_approved", "poster_version"),
        ],
        postgresql_where=sa.text("NOT is_cancelled AND NOT is_hidden AND NOT is_archived"),
    )
    op.create_index(
        "ix_tournaments_unarchived", "tournaments", ["start_at"], postgresql_where=sa.text("NOT is_archived")
    )
    op.create_table(
        "tournament_followers",
        sa.Column(
            "tournament_id", sa.Text, sa.ForeignKey("tournaments.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column(
            "user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
        ),
    )
    op.create_table(
        "tournament_posters",
        sa.Column(
            "tournament_id", sa.Text, sa.ForeignKey("tournaments.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("rendition", sa.Text, primary_key=True),
        sa.Column("content", sa.LargeBinary, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("tournament_posters")
    op.drop_table("tournament_followers")
    op.drop_table("tournaments")
