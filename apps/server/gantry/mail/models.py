from datetime import datetime
from enum import StrEnum

from sqlalchemy import BigInteger, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from gantry.core.models import TABLE_OPTIONS, Base, IdColumn


class NotificationKind(StrEnum):
    CRITICAL_ALERT = "criticalAlert"
    CRISIS_OPENED = "crisisOpened"
    CRISIS_CLOSED = "crisisClosed"


class Notification(Base):
    """An alert or a crisis that one user is to be told about by mail. One mail can carry many alerts."""

    __tablename__ = "notifications"
    __table_args__ = (Index(None, "completed_at", "user_id"), TABLE_OPTIONS)

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    user_id: Mapped[IdColumn]
    kind: Mapped[NotificationKind]
    # The id of the alert or of the crisis.
    record_id: Mapped[IdColumn]
    due_at: Mapped[datetime]
    # Set when the mail server has accepted the mail, or when `failure` says why it never will.
    completed_at: Mapped[datetime | None]
    failure: Mapped[str | None] = mapped_column(Text)
