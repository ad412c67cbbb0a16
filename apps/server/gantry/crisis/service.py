from datetime import datetime

from sqlalchemy import bindparam, insert, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from gantry.auth.dependencies import Principal
from gantry.core.database import Database
from gantry.core.errors import ApiError, ErrorCode
from gantry.core.pagination import ListParameters, ListQuery, fetch_rows
from gantry.core.schemas import Page
from gantry.core.sync import Clock, advance_clock, lock_clocks
from gantry.core.time import get_current_time
from gantry.crisis import schemas
from gantry.crisis.models import Crisis, CrisisEntry
from gantry.crisis.schemas import CrisisStatus
from gantry.entries.store import EntryStore
from gantry.mail.models import NotificationKind
from gantry.mail.queue import queue_notifications
from gantry.media.schemas import MediaOwnerType

IS_OPEN = Crisis.open_marker == 1
SELECT_OPEN_CRISIS_ID = select(Crisis.id).where(IS_OPEN)
SELECT_CRISIS = select(Crisis).where(Crisis.id == bindparam("crisis_id"))
CRISIS_LIST = ListQuery(select(Crisis), sort_key="opened_at")


async def find_open_crisis_id(connection: AsyncConnection) -> str | None:
    return (await connection.execute(SELECT_OPEN_CRISIS_ID)).scalar_one_or_none()


async def find_crisis(connection: AsyncConnection, crisis_id: str) -> schemas.Crisis | None:
    rows = await fetch_rows(connection, SELECT_CRISIS, {"crisis_id": crisis_id})
    return schemas.Crisis.model_validate(rows[0]) if rows else None


async def require_crisis(connection: AsyncConnection, crisis_id: str) -> schemas.Crisis:
    crisis = await find_crisis(connection, crisis_id)
    if crisis is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"No crisis has id {crisis_id!r}.")
    return crisis


async def list_crises(
    database: Database, *, parameters: ListParameters, clock_value: datetime, is_open_only: bool = False
) -> Page[schemas.Crisis]:
    """With `is_open_only`, `parameters` are ignored, because filters do not apply to `updatedSince`."""
    async with database.open_reader() as connection:
        if is_open_only:
            page = await CRISIS_LIST.fetch_page(connection, ListParameters(), clock_value, filters=[IS_OPEN])
        else:
            page = await CRISIS_LIST.fetch_page(connection, parameters, clock_value)
    return page.build_page(schemas.Crisis)


async def open_crisis(
    database: Database, *, supervisor: Principal, crisis: schemas.CrisisCreate
) -> tuple[schemas.Crisis, bool]:
    """Returns the stored crisis and whether this call opened it."""
    async with database.begin_transaction() as connection:
        await lock_clocks(connection, Clock.CRISES)
        if stored_crisis := await find_crisis(connection, crisis.id):
            if stored_crisis.opened_by != supervisor.user_id:
                raise ApiError(ErrorCode.ID_CONFLICT, f"body.id: {crisis.id!r} belongs to another record.")
            return stored_crisis, False
        if open_crisis_id := await find_open_crisis_id(connection):
            raise ApiError(ErrorCode.CRISIS_ALREADY_OPEN, f"Crisis {open_crisis_id!r} is already open.")
        [updated_at] = await advance_clock(connection, Clock.CRISES)
        await connection.execute(
            insert(Crisis).values(
                id=crisis.id,
                name=crisis.name,
                status=CrisisStatus.OPEN,
                opened_by=supervisor.user_id,
                opened_by_name=supervisor.display_name,
                opened_at=get_current_time(),
                updated_at=updated_at,
            )
        )
        await queue_notifications(connection, NotificationKind.CRISIS_OPENED, [crisis.id])
        return await require_crisis(connection, crisis.id), True


async def close_crisis(database: Database, *, supervisor: Principal, crisis_id: str) -> schemas.Crisis:
    async with database.begin_transaction() as connection:
        # An entry's writer checks the status while it holds the entries' clock, so none commits after the closing.
        await lock_clocks(connection, Clock.CRISES, Clock.CRISIS_ENTRIES)
        crisis = await require_crisis(connection, crisis_id)
        if crisis.status is CrisisStatus.CLOSED:
            return crisis
        [updated_at] = await advance_clock(connection, Clock.CRISES)
        await connection.execute(
            update(Crisis)
            .where(Crisis.id == crisis_id)
            .values(
                status=CrisisStatus.CLOSED,
                closed_by=supervisor.user_id,
                closed_by_name=supervisor.display_name,
                closed_at=get_current_time(),
                updated_at=updated_at,
            )
        )
        await queue_notifications(connection, NotificationKind.CRISIS_CLOSED, [crisis_id])
        return await require_crisis(connection, crisis_id)


class CrisisEntryStore(EntryStore[schemas.CrisisEntry]):
    async def require_parent(self, connection: AsyncConnection, parent_id: str, *, is_writing: bool) -> None:
        crisis = await require_crisis(connection, parent_id)
        if is_writing and crisis.status is CrisisStatus.CLOSED:
            raise ApiError(ErrorCode.CRISIS_CLOSED, f"Crisis {parent_id!r} is closed.")


CRISIS_ENTRIES = CrisisEntryStore(
    model=CrisisEntry,
    item_type=schemas.CrisisEntry,
    owner_type=MediaOwnerType.CRISIS_ENTRY,
    clock=Clock.CRISIS_ENTRIES,
    parent_key="crisis_id",
)
