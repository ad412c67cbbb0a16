from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncConnection

from gantry.alerts import schemas
from gantry.alerts.models import Alert
from gantry.alerts.schemas import AlertSeverity
from gantry.core.database import Database
from gantry.core.errors import ApiError, ErrorCode
from gantry.core.pagination import ListParameters, ListQuery, RowValues, fetch_rows
from gantry.core.schemas import Page
from gantry.core.sync import Clock
from gantry.core.time import get_current_time
from gantry.feed.service import record_centre_contact
from gantry.feed.upsert import upsert_changed_rows
from gantry.mail.models import NotificationKind
from gantry.mail.queue import queue_notifications

IS_OPEN = Alert.ended_at.is_(None)
ALERT_LIST = ListQuery(select(Alert))


async def list_alerts(database: Database, *, parameters: ListParameters, clock_value: datetime) -> Page[schemas.Alert]:
    async with database.open_reader() as connection:
        page = await ALERT_LIST.fetch_page(connection, parameters, clock_value, filters=[IS_OPEN])
    return page.build_page(schemas.Alert)


async def load_changed_alerts(
    connection: AsyncConnection, updated_since: datetime, clock_value: datetime
) -> Page[schemas.Alert]:
    return (await ALERT_LIST.fetch_changes(connection, updated_since, clock_value)).build_page(schemas.Alert)


async def load_alert(database: Database, *, alert_id: str) -> schemas.Alert:
    async with database.open_reader() as connection:
        rows = await fetch_rows(connection, select(Alert).where(Alert.id == alert_id))
    if not rows:
        raise ApiError(ErrorCode.NOT_FOUND, f"No alert has id {alert_id!r}.")
    return schemas.Alert.model_validate(rows[0])


def build_alert_row(alert: schemas.CentreAlert, now: datetime) -> RowValues:
    row = alert.model_dump()
    # Otherwise the centre would reopen an expired alert by sending it again.
    if alert.ended_at is None and alert.expires_at is not None and alert.expires_at <= now:
        row["ended_at"] = alert.expires_at
    return row


def is_alert_outdated(row: RowValues, current_row: RowValues) -> bool:
    """Detects an alert that the worker expired after `build_alert_row` read the time. Reopening it would send mail."""
    return row["ended_at"] is None and row["expires_at"] is not None and row["expires_at"] == current_row["ended_at"]


def is_open_and_critical(row: RowValues | None) -> bool:
    return row is not None and row["severity"] is AlertSeverity.CRITICAL and row["ended_at"] is None


async def upsert_alerts(database: Database, *, alerts: list[schemas.CentreAlert]) -> int:
    """Returns the number of alerts that changed. Queues mail for each one that has become open and critical."""
    now = get_current_time()
    rows = [build_alert_row(alert, now) for alert in alerts]
    async with database.begin_transaction() as connection:
        changes = await upsert_changed_rows(
            connection, model=Alert, clock=Clock.ALERTS, rows=rows, is_outdated=is_alert_outdated
        )
        critical_ids = [
            new_row["id"]
            for old_row, new_row in changes
            if is_open_and_critical(new_row) and not is_open_and_critical(old_row)
        ]
        if critical_ids:
            await queue_notifications(connection, NotificationKind.CRITICAL_ALERT, critical_ids)
        await record_centre_contact(connection)
    return len(changes)
