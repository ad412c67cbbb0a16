"""Create the sync clocks, users, events, traffic and media."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

from migrations.columns import CATEGORY, ENUM, ID, NAME, TABLE_OPTIONS, TIMESTAMP

revision = "0001"
down_revision = None

CLOCK_NAMES = (
    "alarms",
    "alerts",
    "comments",
    "crises",
    "crisis_entries",
    "events",
    "log_entries",
    "road_network",
    "traffic",
    "users",
)


def upgrade() -> None:
    op.create_table(
        "users",
        sa.Column("id", ID, primary_key=True),
        sa.Column("subject", NAME, nullable=False),
        sa.Column("display_name", NAME, nullable=False),
        sa.Column("email", NAME),
        sa.Column("profile", ENUM),
        sa.Column("active", sa.Boolean, nullable=False),
        sa.Column("signed_in_at", TIMESTAMP, nullable=False),
        sa.Column("updated_at", TIMESTAMP, nullable=False),
        sa.Index("ix_users_updated_at", "updated_at"),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", ID, primary_key=True),
        sa.Column("user_id", ID, nullable=False),
        sa.Column("used_generation", sa.Integer, nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
        sa.Column("revoked_at", TIMESTAMP),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name="fk_auth_sessions_user_id"),
        sa.Index("ix_auth_sessions_user_id", "user_id"),
        sa.Index("ix_auth_sessions_expires_at", "expires_at"),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "events",
        sa.Column("id", ID, primary_key=True),
        sa.Column("kind", ENUM, nullable=False),
        sa.Column("category", CATEGORY, nullable=False),
        sa.Column("title", NAME, nullable=False),
        sa.Column("description", sa.Text, nullable=False),
        sa.Column("status", ENUM, nullable=False),
        sa.Column("is_closed", sa.Boolean, sa.Computed("status = 'closed'", persisted=True)),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lng", sa.Double, nullable=False),
        sa.Column("location_label", NAME, nullable=False),
        sa.Column("reported_by", ID),
        sa.Column("reporter_name", NAME),
        sa.Column("source", ENUM, nullable=False),
        sa.Column("comment_count", sa.Integer, nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("received_at", TIMESTAMP, nullable=False),
        sa.Column("updated_at", TIMESTAMP, nullable=False),
        sa.Index("ix_events_updated_at", "updated_at"),
        sa.Index("ix_events_is_closed_updated_at", "is_closed", "updated_at"),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "traffic_segments",
        sa.Column("id", ID, primary_key=True),
        sa.Column("name", NAME),
        sa.Column("geometry", mysql.LONGTEXT, nullable=False),
        sa.Column("level", ENUM, nullable=False),
        sa.Column("measured_at", TIMESTAMP),
        sa.Column("is_removed", sa.Boolean, nullable=False),
        sa.Column("shape_updated_at", TIMESTAMP, nullable=False),
        sa.Column("updated_at", TIMESTAMP, nullable=False),
        sa.Index("ix_traffic_segments_updated_at", "updated_at"),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "media",
        sa.Column("id", ID, primary_key=True),
        sa.Column("uploader_id", ID),
        sa.Column("kind", ENUM, nullable=False),
        sa.Column("storage_key", ID, nullable=False),
        sa.Column("size_bytes", sa.Integer, nullable=False),
        sa.Column("duration_sec", sa.Double),
        sa.Column("width", sa.Integer, nullable=False),
        sa.Column("height", sa.Integer, nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("owner_type", ENUM),
        sa.Column("owner_id", ID),
        sa.Column("position", sa.Integer),
        sa.Column("crisis_id", ID),
        sa.Column("deleted_at", TIMESTAMP),
        sa.Index("ix_media_owner_type_owner_id", "owner_type", "owner_id"),
        sa.Index("ix_media_uploader_id_owner_type", "uploader_id", "owner_type"),
        **TABLE_OPTIONS,
    )
    sync_clocks = op.create_table(
        "sync_clocks",
        sa.Column("name", ENUM, primary_key=True),
        sa.Column("microseconds", sa.BigInteger, nullable=False),
        **TABLE_OPTIONS,
    )
    op.bulk_insert(sync_clocks, [{"name": name, "microseconds": 0} for name in CLOCK_NAMES])
