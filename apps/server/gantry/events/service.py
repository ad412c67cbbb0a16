"""Reads events and pins, and stores the reports of staff."""

from datetime import datetime

from sqlalchemy import ColumnElement, bindparam, false, insert, select, true
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncConnection

from gantry.config.categories import Categories, require_category
from gantry.core.database import Database
from gantry.core.errors import ApiError, ErrorCode
from gantry.core.pagination import ListParameters, ListQuery, RowPage, RowValues, fetch_rows
from gantry.core.schemas import Page
from gantry.core.sync import Clock, advance_clock
from gantry.core.time import get_current_time, resolve_created_at
from gantry.events import schemas
from gantry.events.models import Event
from gantry.events.schemas import EventSource, EventStatus
from gantry.media.attachments import add_media_to_rows, attach_media
from gantry.media.schemas import MediaOwnerType
from gantry.traffic.road_names import RoadIndex

COLUMNS = Event.__table__.columns
SELECT_EVENTS = select(*(column for column in COLUMNS if column.computed is None))
EVENT_LIST = ListQuery(SELECT_EVENTS)
PIN_LIST = ListQuery(select(*(COLUMNS[name] for name in schemas.EventPin.model_fields)))
READ_EVENT = SELECT_EVENTS.where(Event.id == bindparam("event_id"))
INSERT_EVENT = insert(Event)
IS_CURRENT = Event.is_closed == false()


def build_filters(parameters: schemas.EventListParameters) -> list[ColumnElement[bool]]:
    statuses = set(parameters.status)
    filters: list[ColumnElement[bool]] = [Event.status.in_(statuses)] if statuses else []
    # The index on is_closed gives the order whenever the statuses are all on one side of it.
    if EventStatus.CLOSED not in statuses:
        filters.append(IS_CURRENT)
    elif len(statuses) == 1:
        filters.append(Event.is_closed == true())
    if parameters.kind is not None:
        filters.append(Event.kind == parameters.kind)
    return filters


async def build_event_page(connection: AsyncConnection, page: RowPage) -> Page[schemas.Event]:
    await add_media_to_rows(connection, MediaOwnerType.EVENT, page.rows)
    return page.build_page(schemas.Event)


async def list_events(
    database: Database, *, parameters: schemas.EventListParameters, clock_value: datetime
) -> Page[schemas.Event]:
    async with database.open_reader() as connection:
        page = await EVENT_LIST.fetch_page(connection, parameters, clock_value, filters=build_filters(parameters))
        return await build_event_page(connection, page)


async def load_changed_events(
    connection: AsyncConnection, updated_since: datetime, clock_value: datetime
) -> Page[schemas.Event]:
    return await build_event_page(connection, await EVENT_LIST.fetch_changes(connection, updated_since, clock_value))


def build_pin(row: RowValues) -> schemas.EventPin | schemas.ClosedEventPin:
    is_closed = row["status"] is EventStatus.CLOSED
    return (schemas.ClosedEventPin if is_closed else schemas.EventPin).model_validate(row)


async def list_pins(database: Database, *, parameters: ListParameters, clock_value: datetime) -> schemas.PinPage:
    async with database.open_reader() as connection:
        page = await PIN_LIST.fetch_page(connection, parameters, clock_value, filters=[IS_CURRENT])
    return schemas.PinPage(
        items=[build_pin(row) for row in page.rows],
        has_more=page.has_more,
        next_cursor=page.next_cursor,
        synced_until=page.synced_until,
    )


async def find_event(database: Database, *, event_id: str) -> schemas.Event | None:
    async with database.open_reader() as connection:
        rows = await fetch_rows(connection, READ_EVENT, {"event_id": event_id})
        await add_media_to_rows(connection, MediaOwnerType.EVENT, rows)
    return schemas.Event.model_validate(rows[0]) if rows else None


async def insert_report(database: Database, row: RowValues, media_ids: list[str]) -> schemas.Event:
    # Every report waits for this clock, so nothing that can be done outside the transaction is done inside it.
    async with database.begin_transaction() as connection:
        [row["updated_at"]] = await advance_clock(connection, Clock.EVENTS)
        await connection.execute(INSERT_EVENT, row)
        if media_ids:
            await attach_media(
                connection,
                media_ids=media_ids,
                uploader_id=row["reported_by"],
                owner_type=MediaOwnerType.EVENT,
                owner_id=row["id"],
            )
            await add_media_to_rows(connection, MediaOwnerType.EVENT, [row])
    return schemas.Event.model_validate({"media": []} | row)


async def report_event(
    database: Database,
    *,
    report: schemas.EventCreate,
    reporter_id: str,
    reporter_name: str,
    categories: Categories,
    road_index: RoadIndex,
) -> tuple[schemas.Event, bool]:
    """Returns the event, and whether this call created it."""
    try:
        category = require_category(categories.event_categories, report.category)
        received_at = get_current_time()
        row = report.model_dump(include={"id", "category", "description", "lat", "lng"}) | {
            "kind": category.kind,
            "title": category.event_title,
            "status": EventStatus.REPORTED,
            "location_label": road_index.describe_location(report.lat, report.lng),
            "reported_by": reporter_id,
            "reporter_name": reporter_name,
            "source": EventSource.APP,
            "comment_count": 0,
            "created_at": resolve_created_at(report.created_at, received_at),
            "received_at": received_at,
        }
        return await insert_report(database, row, report.media_ids), True
    except (IntegrityError, ApiError) as error:
        # A repeat gets the stored event even if it would now be refused, as when its category has been withdrawn.
        stored = await find_event(database, event_id=report.id)
        if stored is None:
            raise
        if stored.reported_by != reporter_id:
            raise ApiError(ErrorCode.ID_CONFLICT, f"Event {report.id} belongs to another author.") from error
        return stored, False
