from collections.abc import Sequence
from datetime import datetime
from typing import Generic, TypeVar

from sqlalchemy import ColumnElement, bindparam, select
from sqlalchemy.ext.asyncio import AsyncConnection

from gantry.core.database import Database
from gantry.core.limits import DELETE_WINDOW
from gantry.core.pagination import ListParameters, ListQuery, RowPage, RowValues, fetch_rows
from gantry.core.schemas import Page
from gantry.core.sync import Clock, read_clock
from gantry.entries import models, schemas
from gantry.media.attachments import add_media_to_rows
from gantry.media.schemas import MediaOwnerType

EntryT = TypeVar("EntryT", bound=schemas.Entry)

DELETED_CONTENT = {"text": "", "lat": None, "lng": None}


class EntryReader(Generic[EntryT]):
    """Reads one collection of entries.

    A collection whose entries belong to a parent (an event or a crisis) names that column in `parent_key` and
    overrides `require_parent`.
    """

    def __init__(
        self,
        *,
        model: type[models.Entry],
        item_type: type[EntryT],
        owner_type: MediaOwnerType,
        clock: Clock,
        parent_key: str | None = None,
    ) -> None:
        self.model = model
        self.item_type = item_type
        self.owner_type = owner_type
        self.clock = clock
        self.parent_key = parent_key
        self.select_by_id = select(model).where(model.id == bindparam("id"))
        self.collection_list = ListQuery(select(model), sort_key="created_at")
        is_in_parent = [getattr(model, parent_key) == bindparam("parent_id")] if parent_key else []
        self.parent_list = ListQuery(select(model).where(*is_in_parent), sort_key="created_at")
        self.is_not_deleted = model.deleted_at.is_(None)

    async def require_parent(self, connection: AsyncConnection, parent_id: str, *, is_writing: bool) -> None:
        """Raises `ApiError` if `parent_id` does not exist or, with `is_writing`, if its entries are read-only."""

    async def list_entries(
        self,
        database: Database,
        *,
        parameters: ListParameters,
        clock_value: datetime,
        parent_id: str | None = None,
        filters: Sequence[ColumnElement[bool]] = (),
    ) -> Page[EntryT]:
        async with database.open_reader() as connection:
            if parent_id is not None:
                await self.require_parent(connection, parent_id, is_writing=False)
            page = await self.parent_list.fetch_page(
                connection,
                parameters,
                clock_value,
                filters=[self.is_not_deleted, *filters],
                values={"parent_id": parent_id},
            )
            return await self.build_page(connection, page)

    async def list_all_entries(self, database: Database, *, parameters: ListParameters) -> Page[EntryT]:
        """Lists the entries of every parent, for the centre."""
        async with database.open_reader() as connection:
            clock_value = await read_clock(connection, self.clock)
            page = await self.collection_list.fetch_page(
                connection, parameters, clock_value, filters=[self.is_not_deleted]
            )
            return await self.build_page(connection, page)

    async def load_changes(
        self, connection: AsyncConnection, updated_since: datetime, clock_value: datetime
    ) -> Page[EntryT]:
        page = await self.collection_list.fetch_changes(connection, updated_since, clock_value)
        return await self.build_page(connection, page)

    async def find_row(self, connection: AsyncConnection, entry_id: str) -> RowValues | None:
        rows = await fetch_rows(connection, self.select_by_id, {"id": entry_id})
        return rows[0] if rows else None

    async def build_page(self, connection: AsyncConnection, page: RowPage) -> Page[EntryT]:
        await self.prepare_rows(connection, page.rows)
        return page.build_page(self.item_type)

    async def prepare_rows(self, connection: AsyncConnection, rows: list[RowValues]) -> None:
        """Adds the derived fields to `rows`, and removes the content of deleted ones."""
        await add_media_to_rows(connection, self.owner_type, rows)
        for row in rows:
            is_deleted = row["deleted_at"] is not None
            is_deletable = row["author_id"] is not None and not is_deleted
            row["deletable_until"] = row["received_at"] + DELETE_WINDOW if is_deletable else None
            if is_deleted:
                row.update(DELETED_CONTENT)
