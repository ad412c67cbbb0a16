from collections.abc import Callable
from typing import NamedTuple

from sqlalchemy import delete, insert, select
from sqlalchemy.ext.asyncio import AsyncConnection

from gantry.core.models import Base
from gantry.core.pagination import RowValues, fetch_rows
from gantry.core.sync import Clock, advance_clock, lock_clocks


class RowChange(NamedTuple):
    old_row: RowValues | None
    new_row: RowValues


async def upsert_changed_rows(
    connection: AsyncConnection,
    *,
    model: type[Base],
    clock: Clock,
    rows: list[RowValues],
    is_outdated: Callable[[RowValues, RowValues], bool],
) -> list[RowChange]:
    """Applies `rows` in order, and writes only those that end up different from what is stored.

    Each row holds every column but `updated_at`. A row is ignored if `is_outdated(row, current_row)`.
    """
    columns = model.__table__.columns
    await lock_clocks(connection, clock)
    select_stored = select(*(column for column in columns if column.key != "updated_at")).where(
        columns.id.in_([row["id"] for row in rows])
    )
    stored_rows = {row["id"]: row for row in await fetch_rows(connection, select_stored)}
    latest_rows: dict[str, RowValues] = {}
    for row in rows:
        current_row = latest_rows.get(row["id"]) or stored_rows.get(row["id"])
        if current_row is None or not is_outdated(row, current_row):
            latest_rows[row["id"]] = row
    changes = [
        RowChange(stored_rows.get(row_id), row) for row_id, row in latest_rows.items() if row != stored_rows.get(row_id)
    ]
    if not changes:
        return []
    timestamps = await advance_clock(connection, clock, len(changes))
    # The driver sends a plain INSERT of many rows as one statement, but an UPDATE or an upsert as one statement a row.
    if replaced_ids := [old_row["id"] for old_row, _ in changes if old_row]:
        await connection.execute(delete(model).where(columns.id.in_(replaced_ids)))
    await connection.execute(
        insert(model),
        [row | {"updated_at": updated_at} for (_, row), updated_at in zip(changes, timestamps, strict=True)],
    )
    return changes
