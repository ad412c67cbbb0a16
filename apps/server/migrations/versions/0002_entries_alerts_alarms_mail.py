"""Create comments, both logbooks, crises, alerts, alarms, the feed status and mail notifications."""

from typing import Any

import sqlalchemy as sa
from alembic import op

from migrations.columns import CATEGORY, ENUM, ID, NAME, TABLE_OPTIONS, TIMESTAMP

revision = "0002"
down_revision = "0001"


def create_entry_table(name: str, *items: sa.Column[Any] | sa.Index | sa.ForeignKeyConstraint) -> None:
    op.create_table(
        name,
        sa.Column("id", ID, primary_key=True),
        sa.Column("author_id", ID),
        sa.Column("author_name", NAME, nullable=False),
        sa.Column("text", sa.Text, nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("received_at", TIMESTAMP, nullable=False),
        sa.Column("updated_at", TIMESTAMP, nullable=False),
        sa.Column("deleted_at", TIMESTAMP),
        *items,
        sa.Index(f"ix_{name}_created_at", "created_at"),
        sa.Index(f"ix_{name}_updated_at", "updated_at"),
        **TABLE_OPTIONS,
    )


def build_timeline_columns() -> list[sa.Column[Any]]:
    return [sa.Column("category", CATEGORY, nullable=False), sa.Column("lat", sa.Double), sa.Column("lng", sa.Double)]


def upgrade() -> None:
    op.create_table(
        "crises",
        sa.Column("id", ID, primary_key=True),
        sa.Column("name", NAME, nullable=False),
        sa.Column("status", ENUM, nullable=False),
        sa.Column("open_marker", sa.SmallInteger, sa.Computed("CASE WHEN status = 'open' THEN 1 END", persisted=True)),
        sa.Column("opened_by", ID, nullable=False),
        sa.Column("opened_by_name", NAME, nullable=False),
        sa.Column("opened_at", TIMESTAMP, nullable=False),
        sa.Column("closed_by", ID),
        sa.Column("closed_by_name", NAME),
        sa.Column("closed_at", TIMESTAMP),
        sa.Column("updated_at", TIMESTAMP, nullable=False),
        sa.UniqueConstraint("open_marker", name="uq_crises_open_marker"),
        sa.Index("ix_crises_updated_at", "updated_at"),
        **TABLE_OPTIONS,
    )
    create_entry_table(
        "comments",
        sa.Column("event_id", ID, nullable=False),
        sa.ForeignKeyConstraint(["event_id"], ["events.id"], name="fk_comments_event_id"),
        sa.Index("ix_comments_event_id_created_at", "event_id", "created_at"),
    )
    create_entry_table(
        "log_entries",
        *build_timeline_columns(),
        sa.Index("ix_log_entries_category_created_at", "category", "created_at"),
    )
    create_entry_table(
        "crisis_entries",
        *build_timeline_columns(),
        sa.Column("crisis_id", ID, nullable=False),
        sa.ForeignKeyConstraint(["crisis_id"], ["crises.id"], name="fk_crisis_entries_crisis_id"),
        sa.Index("ix_crisis_entries_crisis_id_created_at", "crisis_id", "created_at"),
    )
    op.create_table(
        "alerts",
        sa.Column("id", ID, primary_key=True),
        sa.Column("severity", ENUM, nullable=False),
        sa.Column("message", sa.Text, nullable=False),
        sa.Column("source", NAME, nullable=False),
        sa.Column("started_at", TIMESTAMP, nullable=False),
        sa.Column("acknowledged", sa.Boolean, nullable=False),
        sa.Column("ended_at", TIMESTAMP),
        sa.Column("expires_at", TIMESTAMP),
        sa.Column("updated_at", TIMESTAMP, nullable=False),
        sa.Index("ix_alerts_ended_at_updated_at", "ended_at", "updated_at"),
        sa.Index("ix_alerts_updated_at", "updated_at"),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "alarms",
        sa.Column("id", ID, primary_key=True),
        sa.Column("equipment_id", ID, nullable=False),
        sa.Column("equipment_name", NAME, nullable=False),
        sa.Column("equipment_kind", ENUM, nullable=False),
        sa.Column("code", NAME, nullable=False),
        sa.Column("severity", ENUM, nullable=False),
        sa.Column("state", ENUM, nullable=False),
        sa.Column("raised_at", TIMESTAMP, nullable=False),
        sa.Column("cleared_at", TIMESTAMP),
        sa.Column("updated_at", TIMESTAMP, nullable=False),
        sa.Index("ix_alarms_state_updated_at", "state", "updated_at"),
        sa.Index("ix_alarms_state_severity_updated_at", "state", "severity", "updated_at"),
        sa.Index("ix_alarms_equipment_id_updated_at", "equipment_id", "updated_at"),
        sa.Index("ix_alarms_updated_at", "updated_at"),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "equipment_names",
        sa.Column("equipment_id", ID, primary_key=True),
        sa.Column("name", NAME, primary_key=True),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "feed_status",
        sa.Column("id", sa.Integer, primary_key=True, autoincrement=False),
        sa.Column("centre_last_seen_at", TIMESTAMP, nullable=False),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.BigInteger, primary_key=True),
        sa.Column("user_id", ID, nullable=False),
        sa.Column("kind", ENUM, nullable=False),
        sa.Column("record_id", ID, nullable=False),
        sa.Column("due_at", TIMESTAMP, nullable=False),
        sa.Column("completed_at", TIMESTAMP),
        sa.Column("failure", sa.Text),
        sa.Index("ix_notifications_completed_at_user_id", "completed_at", "user_id"),
        **TABLE_OPTIONS,
    )
