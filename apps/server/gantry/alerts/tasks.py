from sqlalchemy import bindparam, select, update

from gantry.alerts.models import Alert
from gantry.alerts.service import IS_OPEN
from gantry.core.database import Database
from gantry.core.sync import Clock, advance_clock, lock_clocks
from gantry.core.time import get_current_time

END_AT_EXPIRY = update(Alert).where(Alert.id == bindparam("alert_id")).values(ended_at=Alert.expires_at)


async def expire_alerts(database: Database) -> None:
    """Ends each open alert whose `expires_at` has passed."""
    async with database.begin_transaction() as connection:
        await lock_clocks(connection, Clock.ALERTS)
        select_expired = select(Alert.id).where(IS_OPEN, Alert.expires_at <= get_current_time())
        alert_ids = (await connection.scalars(select_expired)).all()
        timestamps = await advance_clock(connection, Clock.ALERTS, len(alert_ids))
        for alert_id, updated_at in zip(alert_ids, timestamps, strict=True):
            await connection.execute(END_AT_EXPIRY, {"alert_id": alert_id, "updated_at": updated_at})
