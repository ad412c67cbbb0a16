import asyncio
import ssl
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime
from typing import Any

from pymysql.constants import FIELD_TYPE
from pymysql.converters import decoders
from sqlalchemy import URL, event, exc, make_url
from sqlalchemy.engine import ExceptionContext
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine, create_async_engine

POOL_SIZE = 10
POOL_TIMEOUT_SECONDS = 8
POOL_RECYCLE_SECONDS = 1800
CONNECT_TIMEOUT_SECONDS = 5


def build_driver_url(database_url: str, driver: str) -> URL:
    """Converts the `mysql://` URL of the settings to SQLAlchemy's URL for `driver` (aiomysql or pymysql)."""
    return make_url(database_url).set(drivername=f"mysql+{driver}").update_query_dict({"charset": "utf8mb4"})


def parse_utc_datetime(text: str) -> datetime:
    return datetime.fromisoformat(f"{text}Z")


def translate_closed_transport(context: ExceptionContext) -> Exception | None:
    """uvloop raises RuntimeError on a connection that was reset. SQLAlchemy would return that one to the pool."""
    error = context.original_exception
    if not isinstance(error, RuntimeError):
        return None
    # SQLAlchemy documents this assignment; only the interface's empty __slots__ forbids it.
    context.is_disconnect = True  # type: ignore[misc]
    return exc.InterfaceError(context.statement, None, error, connection_invalidated=True)


def create_pooled_engine(database_url: str, **options: Any) -> AsyncEngine:
    url = build_driver_url(database_url, "aiomysql")
    # SQLAlchemy passes ssl_ca on in the form that PyMySQL takes, but aiomysql needs a context.
    ca_files = url.normalized_query.get("ssl_ca")
    # There is no ping before a query and no reset after it: each would cost a round trip per request. When a
    # connection is found dead, that request gets a 503 and SQLAlchemy replaces every connection of the pool.
    engine = create_async_engine(
        url,
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_recycle=POOL_RECYCLE_SECONDS,
        pool_use_lifo=True,
        pool_reset_on_return=None,
        hide_parameters=True,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "ssl": ssl.create_default_context(cafile=ca_files[0]) if ca_files else None,
            # The driver's own DATETIME parser is a regular expression, and the largest cost of reading a list.
            "conv": decoders | {FIELD_TYPE.DATETIME: parse_utc_datetime},
        },
        **options,
    )
    event.listen(engine.sync_engine, "handle_error", translate_closed_transport)
    return engine


class Database:
    """Two connection pools, so that writers waiting for a lock never hold up readers.

    `timeout_seconds` bounds each loan of a connection. Without it, a database host that stops answering would keep the
    pools' connections until TCP gives up, many minutes later.
    """

    def __init__(self, database_url: str, *, timeout_seconds: float | None = None) -> None:
        self.timeout_seconds = timeout_seconds
        self.read_engine = create_pooled_engine(
            database_url, isolation_level="AUTOCOMMIT", skip_autocommit_rollback=True
        )
        # Under REPEATABLE READ, a read after waiting for a lock would not see the rows that its holder committed.
        self.write_engine = create_pooled_engine(database_url, isolation_level="READ COMMITTED")

    @asynccontextmanager
    async def enforce_timeout(self) -> AsyncIterator[None]:
        try:
            async with asyncio.timeout(self.timeout_seconds) as timeout:
                yield
        except TimeoutError as error:
            if not timeout.expired():
                raise
            raise exc.TimeoutError(f"The database did not answer within {self.timeout_seconds} s.") from error

    @asynccontextmanager
    async def open_reader(self) -> AsyncIterator[AsyncConnection]:
        """Lends a connection on which each query sees the latest committed rows."""
        async with self.enforce_timeout(), self.read_engine.connect() as connection:
            yield connection

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[AsyncConnection]:
        """Lends a connection that commits when the block ends, or rolls back if the block raises."""
        async with self.enforce_timeout(), self.write_engine.begin() as connection:
            yield connection

    async def close_connections(self) -> None:
        await self.read_engine.dispose()
        await self.write_engine.dispose()
