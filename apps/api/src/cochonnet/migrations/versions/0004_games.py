"""Create the games, their participants, and the marks of unseen changes."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "games",
        sa.Column("id", sa.Text(collation="C"), primary_key=True),
        sa.Column("organizer_id", sa.Uuid, sa.ForeignKey("users.id")),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("geohash", sa.Text(collation="C"), nullable=False),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lng", sa.Double, nullable=False),
        sa.Column("pitch_name", sa.Text, nullable=False),
        sa.Column("address", sa.Text, nullable=False),
        sa.Column("time_zone", sa.Text, nullable=False),
        sa.Column("format", sa.Text, nullable=False),
        sa.Column("total_players", sa.Integer, nullable=False),
        sa.Column("taken_seats", sa.Integer, nullable=False),
        sa.Column("notes", sa.Text, nullable=False, server_default=""),
        sa.Column("is_cancelled", sa.Boolean, nullable=False, server_default=sa.false()),
        sa.Column("cancel_reason", sa.Text),
        sa.Column("is_hidden", sa.Boolean, nullable=False, server_default=sa.false()),
        sa.Column("is_archived", sa.Boolean, nullable=False, server_default=sa.false()),
        sa.Column("revision", sa.Integer, nullable=False, server_default="0"),
        sa.Column("idempotency_key", sa.Text),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("taken_seats BETWEEN 0 AND total_players", name="taken_seats"),
    )
    op.create_index(
        "ix_games_map",
        "games",
        ["geohash", "start_at"],
        postgresql_include=[
            *("id", "pitch_name", "lat", "lng", "time_zone"),
            *("format", "total_players", "taken_seats", "organizer_id"),
        ],
        postgresql_where=sa.text("NOT is_cancelled AND NOT is_hidden AND NOT is_archived"),
    )
    op.create_index(
        "ix_games_organizer_id_idempotency_key", "games", ["organizer_id", "idempotency_key"], unique=True
    )
    op.create_table(
        "game_participants",
        sa.Column(
            "game_id", sa.Text(collation="C"), sa.ForeignKey("games.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("users.id"), primary_key=True, index=True),
        sa.Column("join_order", sa.BigInteger, sa.Identity(), nullable=False),
        sa.Column("is_waiting", sa.Boolean, nullable=False, server_default=sa.false()),
        sa.Column("guest_count", sa.Integer, nullable=False, server_default="0"),
    )
    op.create_table(
        "change_marks",
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True),
        sa.Column("item_kind", sa.Text, primary_key=True),
        sa.Column("item_id", sa.Text, primary_key=True),
        sa.Column("change", sa.Text, primary_key=True),
    )


def downgrade() -> None:
    op.drop_table("change_marks")
    op.drop_table("game_participants")
    op.drop_table("games")
