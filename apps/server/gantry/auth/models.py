from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from gantry.auth.permissions import Profile
from gantry.core.models import Base, IdColumn, NameColumn


class User(Base):
    __tablename__ = "users"

    id: Mapped[IdColumn] = mapped_column(primary_key=True)
    subject: Mapped[NameColumn]
    display_name: Mapped[NameColumn]
    email: Mapped[NameColumn | None]
    profile: Mapped[Profile | None]
    active: Mapped[bool]
    signed_in_at: Mapped[datetime]
    updated_at: Mapped[datetime] = mapped_column(index=True)


class AuthSession(Base):
    """One sign-in on one device."""

    __tablename__ = "auth_sessions"

    id: Mapped[IdColumn] = mapped_column(primary_key=True)
    user_id: Mapped[IdColumn] = mapped_column(ForeignKey(User.id), index=True)
    # The generation of the newest refresh token that has been used. Older ones are no longer valid.
    used_generation: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
    revoked_at: Mapped[datetime | None]
