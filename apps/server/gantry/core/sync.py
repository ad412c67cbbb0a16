"""The sync clocks, which make `updatedSince` lossless.

A row stamped with the current time can commit after a row with a later stamp, and a reader that has passed the later
stamp never sees it. So each collection has a clock row. A writer locks it until commit and gives every changed row its
own later microsecond, which makes stamp order equal to commit order.

A writer does its slow work first, then locks every clock that it needs before it writes or locks any other row.
A reader reads the clock before the rows.
"""

from datetime import datetime
from enum import StrEnum

from sqlalchemy import BigInteger, bindparam, func, select, update
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlalchemy.orm import Mapped, mapped_column

from gantry.core.models import Base
from gantry.core.time import convert_from_microseconds, convert_to_microseconds, get_current_time


class Clock(StrEnum):
    ALARMS = "alarms"
    ALERTS = "alerts"
    COMMENTS = "comments"
    CRISES = "crises"
    CRISIS_ENTRIES = "crisis_entries"
    EVENTS = "events"
    LOG_ENTRIES = "log_entries"
    # Advances when a segment's geometry or name changes, or a segment is added or removed.
    ROAD_NETWORK = "road_network"
    TRAFFIC = "traffic"
    # Advances when a user's access changes: sign-out, revocation, deactivation or a new profile.
    USERS = "users"


class SyncClock(Base):
    __tablename__ = "sync_clocks"

    name: Mapped[Clock] = mapped_column(primary_key=True)
    microseconds: Mapped[int] = mapped_column(BigInteger)


READ_CLOCK = select(SyncClock.microseconds).where(SyncClock.name == bindparam("clock"))
READ_ALL_CLOCKS = select(SyncClock.name, SyncClock.microseconds)
LOCK_CLOCK = READ_CLOCK.with_for_update()
# LAST_INSERT_ID(value) returns the value with the UPDATE's result, which saves a round trip under the lock.
ADVANCE_CLOCK = (
    update(SyncClock)
    .where(SyncClock.name == bindparam("clock"))
    .values(
        microseconds=func.last_insert_id(
            func.greatest(SyncClock.microseconds, bindparam("now")) + bindparam("row_count")
        )
    )
)


async def read_clock(connection: AsyncConnection, clock: Clock) -> datetime:
    result = await connection.execute(READ_CLOCK, {"clock": clock})
    return convert_from_microseconds(result.scalar_one())


async def read_all_clocks(connection: AsyncConnection) -> dict[Clock, datetime]:
    result = await connection.execute(READ_ALL_CLOCKS)
    return {name: convert_from_microseconds(microseconds) for name, microseconds in result}


async def lock_clocks(connection: AsyncConnection, *clocks: Clock) -> None:
    """Locks `clocks` until the transaction ends. The fixed order prevents deadlocks."""
    for clock in sorted(clocks):
        await connection.execute(LOCK_CLOCK, {"clock": clock})


async def advance_clock(connection: AsyncConnection, clock: Clock, row_count: int = 1) -> list[datetime]:
    """Locks `clock` and returns `row_count` ascending `updated_at` values. A `row_count` of 0 changes nothing."""
    if row_count == 0:
        return []
    parameters = {"clock": clock, "now": convert_to_microseconds(get_current_time()), "row_count": row_count}
    last_value = (await connection.execute(ADVANCE_CLOCK, parameters)).lastrowid
    return [convert_from_microseconds(value) for value in range(last_value - row_count + 1, last_value + 1)]
