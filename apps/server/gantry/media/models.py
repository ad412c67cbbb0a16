from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from gantry.core.models import TABLE_OPTIONS, Base, IdColumn
from gantry.media.schemas import MediaKind, MediaOwnerType


class Media(Base):
    __tablename__ = "media"
    __table_args__ = (Index(None, "owner_type", "owner_id"), Index(None, "uploader_id", "owner_type"), TABLE_OPTIONS)

    id: Mapped[IdColumn] = mapped_column(primary_key=True)
    # Null for an upload by the centre.
    uploader_id: Mapped[IdColumn | None]
    kind: Mapped[MediaKind]
    storage_key: Mapped[IdColumn]
    size_bytes: Mapped[int]
    duration_sec: Mapped[float | None]
    width: Mapped[int]
    height: Mapped[int]
    created_at: Mapped[datetime]
    # The owner columns and the position are null until a record attaches the item.
    owner_type: Mapped[MediaOwnerType | None]
    owner_id: Mapped[IdColumn | None]
    position: Mapped[int | None]
    # The crisis of the owning crisis entry, which decides whether an external user may read the item.
    crisis_id: Mapped[IdColumn | None]
    # Set when the owner is deleted. The files stay for the audit trail, and are no longer served.
    deleted_at: Mapped[datetime | None]
