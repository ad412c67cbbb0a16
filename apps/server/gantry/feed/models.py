from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from gantry.core.models import Base


class FeedStatus(Base):
    """Has one row after the centre's first contact."""

    __tablename__ = "feed_status"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    centre_last_seen_at: Mapped[datetime]
