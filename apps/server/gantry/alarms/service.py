from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, false, func, insert, select
from sqlalchemy.ext.asyncio import AsyncConnection

from gantry.alarms import schemas
from gantry.alarms.models import Alarm, EquipmentName
from gantry.alarms.schemas import AlarmState
from gantry.core.database import Database
from gantry.core.pagination import ListQuery, RowValues
from gantry.core.schemas import Page
from gantry.core.sync import Clock
from gantry.core.time import get_current_time
from gantry.feed.service import record_centre_contact
from gantry.feed.upsert import upsert_changed_rows

ALARM_LIST = ListQuery(select(Alarm))
COUNT_ACTIVE_ALARMS = (
    select(Alarm.severity, func.count()).where(Alarm.state == AlarmState.ACTIVE).group_by(Alarm.severity)
)


async def build_search_filter(connection: AsyncConnection, search: str) -> ColumnElement[bool]:
    # With the ids as values, the optimizer can choose between the index by equipment and the index by time.
    select_ids = select(EquipmentName.equipment_id).where(EquipmentName.name.contains(search, autoescape=True))
    equipment_ids = (await connection.scalars(select_ids)).all()
    return Alarm.equipment_id.in_(equipment_ids) if equipment_ids else false()


async def list_alarms(
    database: Database, *, parameters: schemas.AlarmListParameters, clock_value: datetime
) -> Page[schemas.Alarm]:
    values_by_column = (
        (Alarm.state, parameters.state),
        (Alarm.severity, parameters.severity),
        (Alarm.equipment_kind, parameters.equipment_kind),
        (Alarm.equipment_id, parameters.equipment_id),
    )
    filters = [column == value for column, value in values_by_column if value is not None]
    async with database.open_reader() as connection:
        if search := parameters.search.strip():
            filters.append(await build_search_filter(connection, search))
        page = await ALARM_LIST.fetch_page(connection, parameters, clock_value, filters=filters)
    return page.build_page(schemas.Alarm)


async def load_changed_alarms(
    connection: AsyncConnection, updated_since: datetime, clock_value: datetime
) -> Page[schemas.Alarm]:
    return (await ALARM_LIST.fetch_changes(connection, updated_since, clock_value)).build_page(schemas.Alarm)


async def load_alarm_summary(database: Database) -> schemas.AlarmSummary:
    async with database.open_reader() as connection:
        counts = {severity.value: count for severity, count in await connection.execute(COUNT_ACTIVE_ALARMS)}
    return schemas.AlarmSummary(active_counts=schemas.AlarmCounts(**counts))


async def load_equipment_summary(database: Database, *, equipment_id: str) -> schemas.EquipmentSummary:
    since = get_current_time() - timedelta(hours=24)
    # An alarm is stored after it is raised, so the condition on updated_at only narrows the index range.
    count_alarms = select(func.count()).where(
        Alarm.equipment_id == equipment_id, Alarm.updated_at >= since, Alarm.raised_at >= since
    )
    async with database.open_reader() as connection:
        return schemas.EquipmentSummary(raised_last_24_hours=(await connection.execute(count_alarms)).scalar_one())


def is_alarm_outdated(row: RowValues, current_row: RowValues) -> bool:
    """Detects a message that arrived out of order: a raise from before the stored clearing, or the reverse."""
    if row["state"] is AlarmState.ACTIVE:
        return current_row["cleared_at"] is not None and row["raised_at"] <= current_row["cleared_at"]
    return bool(row["raised_at"] < current_row["raised_at"] and row["cleared_at"] < current_row["raised_at"])


async def store_equipment_names(connection: AsyncConnection, alarm_rows: list[RowValues]) -> None:
    names = {(row["equipment_id"], row["equipment_name"]) for row in alarm_rows}
    select_stored = select(EquipmentName).where(EquipmentName.equipment_id.in_({name[0] for name in names}))
    new_names = names - set((await connection.execute(select_stored)).tuples())
    if new_names:
        # IGNORE skips a name that differs from a stored one only in case or accents.
        await connection.execute(
            insert(EquipmentName).prefix_with("IGNORE"),
            [{"equipment_id": equipment_id, "name": name} for equipment_id, name in new_names],
        )


async def upsert_alarms(database: Database, *, alarms: list[schemas.CentreAlarm]) -> int:
    """Returns the number of alarms that changed."""
    rows = [alarm.model_dump() for alarm in alarms]
    async with database.begin_transaction() as connection:
        changes = await upsert_changed_rows(
            connection, model=Alarm, clock=Clock.ALARMS, rows=rows, is_outdated=is_alarm_outdated
        )
        if changes:
            await store_equipment_names(connection, [change.new_row for change in changes])
        await record_centre_contact(connection)
    return len(changes)
