import asyncio
import contextvars
from collections.abc import Iterator
from contextlib import contextmanager

import structlog

from gantry.auth.tokens import AccessClaims
from gantry.core.database import Database
from gantry.live.poller import ChangePoller
from gantry.live.subscriber import Subscriber

POLL_INTERVAL_SECONDS = 0.025
POLL_TIMEOUT_SECONDS = 10
RETRY_INTERVAL_SECONDS = 0.5

logger = structlog.get_logger()


class LiveHub:
    """The sockets of one server process, and the task that polls for them while there are any."""

    def __init__(self, database_url: str) -> None:
        # A connection of its own, so that a poll never queues behind the requests of a busy server.
        self.database = Database(database_url)
        self.subscribers: set[Subscriber] = set()
        self.poll_task: asyncio.Task[None] | None = None

    @contextmanager
    def add_subscriber(self, claims: AccessClaims) -> Iterator[Subscriber]:
        subscriber = Subscriber(claims)
        self.subscribers.add(subscriber)
        if self.poll_task is None or self.poll_task.done():
            # The empty context keeps the first socket's request id out of the task's logs.
            self.poll_task = asyncio.create_task(self.poll_while_subscribed(), context=contextvars.Context())
        try:
            yield subscriber
        finally:
            self.subscribers.remove(subscriber)

    async def stop_polling(self) -> None:
        if self.poll_task is not None:
            self.poll_task.cancel()
            await asyncio.wait([self.poll_task])
        await self.database.close_connections()

    async def poll_while_subscribed(self) -> None:
        poller = ChangePoller(self.subscribers)
        while self.subscribers:
            try:
                async with asyncio.timeout(POLL_TIMEOUT_SECONDS), self.database.open_reader() as connection:
                    await poller.poll_changes(connection)
            except Exception:
                # The next poll resumes where this one stopped. Meanwhile, the missing heartbeats tell the phones.
                logger.exception("live_poll_failed")
                await asyncio.sleep(RETRY_INTERVAL_SECONDS)
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
