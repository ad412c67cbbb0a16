"""Mail is queued in the transaction that causes it, so a change and its mail are stored together or not at all."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, and_, func, insert, select
from sqlalchemy.ext.asyncio import AsyncConnection

from gantry.auth.models import User
from gantry.auth.permissions import Profile
from gantry.core.time import get_current_time
from gantry.mail.models import Notification, NotificationKind

ALERT_PROFILES = (Profile.ON_CALL, Profile.SUPERVISOR)
IS_UNSENT = Notification.completed_at.is_(None)


def build_recipient_condition(kind: NotificationKind) -> ColumnElement[bool]:
    profiles = ALERT_PROFILES if kind is NotificationKind.CRITICAL_ALERT else tuple(Profile)
    return and_(User.active, User.profile.in_(profiles), User.email.is_not(None))


async def queue_notifications(connection: AsyncConnection, kind: NotificationKind, record_ids: Sequence[str]) -> None:
    user_ids = await connection.scalars(select(User.id).where(build_recipient_condition(kind)))
    now = get_current_time()
    rows = [
        {"user_id": user_id, "kind": kind, "record_id": record_id, "due_at": now}
        for user_id in user_ids
        for record_id in record_ids
    ]
    if rows:
        await connection.execute(insert(Notification), rows)


async def count_unsent_mail(connection: AsyncConnection) -> int:
    """Counts an alert or a crisis once for each user who has not been told of it yet."""
    return (await connection.execute(select(func.count()).where(IS_UNSENT))).scalar_one()
