"""Turns changes in the database into messages. Changes by other processes and by jobs need no other channel."""

from collections.abc import Collection
from datetime import datetime, timedelta

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncConnection

from gantry.auth.models import AuthSession, User
from gantry.auth.permissions import Permission, Profile
from gantry.core.sync import Clock, read_all_clocks
from gantry.core.time import get_current_time
from gantry.crisis.service import find_open_crisis_id
from gantry.feed.service import read_centre_last_seen_at
from gantry.live.channels import CHANNELS, Channel, MessagesByProfile, address_message
from gantry.live.schemas import CrisisChangedMessage, HeartbeatMessage, ReadyMessage
from gantry.live.subscriber import CloseCode, Subscriber

HEARTBEAT_INTERVAL = timedelta(seconds=15)
READY_MESSAGE = ReadyMessage().model_dump_json()
SELECT_PROFILES = (
    select(AuthSession.id, User.profile)
    .join_from(AuthSession, User)
    .where(
        AuthSession.id.in_(bindparam("auth_session_ids", expanding=True)), AuthSession.revoked_at.is_(None), User.active
    )
)


class ChangePoller:
    """Remembers, for each clock and channel, how far its subscribers have been told."""

    def __init__(self, subscribers: Collection[Subscriber]) -> None:
        self.subscribers = subscribers
        self.access_clocks: dict[Clock, datetime] = {}
        self.sent_until: dict[Channel, datetime] = {}
        self.open_crisis_id: str | None = None
        self.heartbeat_sent_at = get_current_time()

    async def poll_changes(self, connection: AsyncConnection) -> None:
        """Access is checked after the clocks are read and before any row up to them is sent."""
        clocks = await read_all_clocks(connection)
        await self.update_access(connection, clocks)
        for channel in CHANNELS:
            await self.send_changes(connection, channel, clocks[channel.clock])
        await self.send_heartbeat(connection)
        await self.admit_new_subscribers(connection)

    async def update_access(self, connection: AsyncConnection, clocks: dict[Clock, datetime]) -> None:
        now = get_current_time()
        for subscriber in self.subscribers:
            if subscriber.claims.expires_at <= now:
                subscriber.request_close(CloseCode.UNAUTHENTICATED)
        if clocks[Clock.USERS] != self.access_clocks.get(Clock.USERS):
            await update_profiles(connection, [subscriber for subscriber in self.subscribers if subscriber.profile])
        if clocks[Clock.CRISES] != self.access_clocks.get(Clock.CRISES):
            self.open_crisis_id = await find_open_crisis_id(connection)
            for subscriber in self.subscribers:
                if subscriber.profile is Profile.EXTERNAL:
                    subscriber.close_if_behind()
            self.send_messages(dict.fromkeys(Profile, CrisisChangedMessage().model_dump_json()), is_urgent=True)
        self.access_clocks = clocks

    async def send_changes(self, connection: AsyncConnection, channel: Channel, clock_value: datetime) -> None:
        """Sends one page at most, so that a flood in one collection does not hold up the others."""
        sent_until = self.sent_until.setdefault(channel, clock_value)
        if sent_until == clock_value:
            return
        if channel.load_changes is None:
            message = channel.message_type()
            self.sent_until[channel] = clock_value
        else:
            page = await channel.load_changes(connection, sent_until, clock_value)
            self.sent_until[channel] = page.synced_until
            if not page.items:
                return
            message = channel.message_type(items=page.items)
        self.send_messages(address_message(message, channel.permission, self.open_crisis_id))

    async def send_heartbeat(self, connection: AsyncConnection) -> None:
        # The absolute value keeps heartbeats going when the system clock is set back.
        if abs(get_current_time() - self.heartbeat_sent_at) < HEARTBEAT_INTERVAL:
            return
        heartbeat = HeartbeatMessage(centre_last_seen_at=await read_centre_last_seen_at(connection))
        self.send_messages(
            dict.fromkeys(Profile, HeartbeatMessage(centre_last_seen_at=None).model_dump_json())
            | address_message(heartbeat, Permission.ALERTS_READ, self.open_crisis_id)
        )
        self.heartbeat_sent_at = get_current_time()

    async def admit_new_subscribers(self, connection: AsyncConnection) -> None:
        new_subscribers = [
            subscriber for subscriber in self.subscribers if not subscriber.profile and not subscriber.close_code.done()
        ]
        await update_profiles(connection, new_subscribers)
        for subscriber in new_subscribers:
            if subscriber.profile:
                subscriber.queue_message(READY_MESSAGE)

    def send_messages(self, messages: MessagesByProfile, *, is_urgent: bool = False) -> None:
        for subscriber in self.subscribers:
            if subscriber.profile in messages:
                subscriber.queue_message(messages[subscriber.profile], is_urgent=is_urgent)


async def update_profiles(connection: AsyncConnection, subscribers: list[Subscriber]) -> None:
    """Reads each subscriber's current profile in one query, and closes those that have lost their access."""
    if not subscribers:
        return
    auth_session_ids = list({subscriber.claims.auth_session_id for subscriber in subscribers})
    result = await connection.execute(SELECT_PROFILES, {"auth_session_ids": auth_session_ids})
    profiles = dict(result.tuples().all())
    for subscriber in subscribers:
        auth_session_id = subscriber.claims.auth_session_id
        if auth_session_id not in profiles:
            subscriber.request_close(CloseCode.UNAUTHENTICATED)
        elif profiles[auth_session_id] is None:
            subscriber.request_close(CloseCode.FORBIDDEN)
        elif profiles[auth_session_id] is not subscriber.profile:
            subscriber.profile = profiles[auth_session_id]
            subscriber.close_if_behind()
