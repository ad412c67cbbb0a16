"""The sweep that turns queued notifications into mail.

Delivery is at least once: a worker that dies between the mail server's acceptance and its own commit sends that mail
again.
"""

import smtplib
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from datetime import timedelta

import structlog
from sqlalchemy import delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from gantry.auth.models import User
from gantry.auth.permissions import Profile
from gantry.core.database import Database
from gantry.core.time import get_current_time
from gantry.mail.content import MailContent, build_alert_mail, build_crisis_mail
from gantry.mail.models import Notification, NotificationKind
from gantry.mail.queue import IS_UNSENT, build_recipient_condition
from gantry.mail.settings import MailSettings
from gantry.mail.smtp import MailRefusedError, connect_smtp, send_mail

MIN_ALERT_MAIL_INTERVAL = timedelta(minutes=1)
# A critical alert waits for at most this many mails, also while a crisis is announced to every user.
BATCH_MAIL_COUNT = 20
RETRY_DELAY = timedelta(seconds=30)
NOTIFICATION_RETENTION = timedelta(days=7)
IS_ALERT = Notification.kind == NotificationKind.CRITICAL_ALERT
# Named locks are shared by all the databases of a MySQL server, and their names are limited to 64 characters.
SWEEP_LOCK_NAME = func.concat("gantry.mail.", func.md5(func.database()))

logger = structlog.get_logger()


@dataclass(slots=True)
class DueMail:
    user_id: str
    kind: NotificationKind
    record_ids: set[str] = field(default_factory=set)
    notification_ids: list[int] = field(default_factory=list)


async def send_due_mail(database: Database, settings: MailSettings) -> None:
    async with database.open_reader() as connection, try_sweep_lock(connection) as has_lock:
        if not has_lock:
            return
        try:
            while due_mails := await load_due_mails(connection):
                # The SMTP calls block, which is harmless: each job has its own thread and event loop.
                with connect_smtp(settings) as client:
                    for mail in due_mails[:BATCH_MAIL_COUNT]:
                        await deliver_mail(database, settings, client, mail)
        except OSError as error:
            logger.warning("mail_server_unavailable", smtp_host=settings.smtp_host, error=repr(error))


@asynccontextmanager
async def try_sweep_lock(connection: AsyncConnection) -> AsyncIterator[bool]:
    """Lets one sweep run at a time across all workers. MySQL releases the lock of a worker that dies."""
    has_lock = bool(await connection.scalar(select(func.get_lock(SWEEP_LOCK_NAME, 0))))
    try:
        yield has_lock
    finally:
        if has_lock:
            await connection.execute(select(func.release_lock(SWEEP_LOCK_NAME)))


async def load_due_mails(connection: AsyncConnection) -> list[DueMail]:
    """Returns alert mail first. It groups all of a user's alerts, and waits a minute after their previous one."""
    now = get_current_time()
    select_recent_recipients = select(Notification.user_id).where(
        IS_ALERT, Notification.completed_at > now - MIN_ALERT_MAIL_INTERVAL
    )
    recent_user_ids = set(await connection.scalars(select_recent_recipients.distinct()))
    is_held_back = IS_ALERT & Notification.user_id.in_(recent_user_ids)
    select_due = (
        select(Notification)
        .where(IS_UNSENT, Notification.due_at <= now, ~is_held_back)
        .order_by(IS_ALERT.desc(), Notification.due_at, Notification.id)
    )
    mails: dict[tuple[str, NotificationKind, str | None], DueMail] = {}
    for notification in await connection.execute(select_due):
        is_alert = notification.kind is NotificationKind.CRITICAL_ALERT
        key = (notification.user_id, notification.kind, None if is_alert else notification.record_id)
        mail = mails.setdefault(key, DueMail(notification.user_id, notification.kind))
        mail.record_ids.add(notification.record_id)
        mail.notification_ids.append(notification.id)
    return list(mails.values())


async def deliver_mail(database: Database, settings: MailSettings, client: smtplib.SMTP, mail: DueMail) -> None:
    # The user may have lost their access since the mail was queued.
    select_user = select(User.email, User.profile).where(User.id == mail.user_id, build_recipient_condition(mail.kind))
    async with database.open_reader() as connection:
        user = (await connection.execute(select_user)).first()
    if user is None:
        await update_notifications(database, mail, completed_at=get_current_time(), failure="No longer a recipient.")
        return
    # Postponed first, so that a mail that ends the sweep, as when the server hangs up on it, does not end every sweep.
    await update_notifications(database, mail, due_at=get_current_time() + RETRY_DELAY)
    content = await build_content(database, settings, mail, user.profile)
    try:
        send_mail(client, content, sender=settings.mail_from, recipient=user.email)
    except MailRefusedError as error:
        logger.error("mail_refused", user_id=mail.user_id, reason=str(error), is_permanent=error.is_permanent)
        if error.is_permanent:
            await update_notifications(database, mail, completed_at=get_current_time(), failure=str(error))
    else:
        await update_notifications(database, mail, completed_at=get_current_time())
        logger.info("mail_sent", user_id=mail.user_id, kind=mail.kind, record_count=len(mail.record_ids))


async def build_content(database: Database, settings: MailSettings, mail: DueMail, profile: Profile) -> MailContent:
    if mail.kind is NotificationKind.CRITICAL_ALERT:
        return await build_alert_mail(database, settings, mail.record_ids)
    [crisis_id] = mail.record_ids
    is_closing = mail.kind is NotificationKind.CRISIS_CLOSED
    return await build_crisis_mail(database, settings, crisis_id, is_closing=is_closing, profile=profile)


async def update_notifications(database: Database, mail: DueMail, **values: object) -> None:
    async with database.begin_transaction() as connection:
        await connection.execute(update(Notification).where(Notification.id.in_(mail.notification_ids)).values(values))


async def purge_completed_notifications(database: Database) -> None:
    async with database.begin_transaction() as connection:
        cutoff = get_current_time() - NOTIFICATION_RETENTION
        await connection.execute(delete(Notification).where(Notification.completed_at < cutoff))
