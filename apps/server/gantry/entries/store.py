"""Reading, idempotent creation and deletion, written once for comments, log entries and crisis entries."""

from collections import Counter
from collections.abc import Mapping, Sequence
from datetime import datetime
from typing import Generic, TypeVar

from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, bindparam, insert, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from gantry.auth.dependencies import Principal
from gantry.core.errors import ApiError, ErrorCode
from gantry.core.limits import DELETE_WINDOW
from gantry.core.pagination import ListParameters, ListQuery, RowPage, RowValues, fetch_rows
from gantry.core.schemas import Page
from gantry.core.sync import Clock, advance_clock, lock_clocks
from gantry.core.time import get_current_time, resolve_created_at
from gantry.entries import models, schemas
from gantry.media.attachments import add_media_to_rows, attach_media, mark_media_deleted
from gantry.media.schemas import MediaOwnerType

EntryT = TypeVar("EntryT", bound=schemas.Entry)

DELETED_CONTENT = {"text": "", "lat": None, "lng": None}


class EntryStore(Generic[EntryT]):
    """One collection of entries.

    A collection whose entries belong to a parent (an event or a crisis) names the column in `parent_key`, and overrides
    `require_writable_parent` and, if the parent counts its entries, `update_parents`.
    """

    def __init__(
        self,
        *,
        model: type[models.Entry],
        item_type: type[EntryT],
        owner_type: MediaOwnerType,
        clock: Clock,
        parent_key: str | None = None,
        parent_clocks: Sequence[Clock] = (),
    ) -> None:
        self.model = model
        self.item_type = item_type
        self.owner_type = owner_type
        self.clock = clock
        self.parent_key = parent_key
        self.write_clocks = (clock, *parent_clocks)
        self.select_by_id = select(model).where(model.id == bindparam("id"))
        self.collection_query = ListQuery(select(model), sort_key="created_at")
        self.parent_query = (
            ListQuery(select(model).where(getattr(model, parent_key) == bindparam("parent_id")), sort_key="created_at")
            if parent_key
            else self.collection_query
        )

    async def require_writable_parent(self, connection: AsyncConnection, parent_id: str) -> None:
        """Raises `ApiError` unless entries of `parent_id` can be added and deleted. Called with the clocks locked."""

    async def update_parents(self, connection: AsyncConnection, count_changes: Mapping[str, int]) -> None:
        """Receives the change in the number of entries by parent id, in the transaction that made it."""

    async def load_page(
        self,
        connection: AsyncConnection,
        parameters: ListParameters,
        clock_value: datetime,
        *,
        parent_id: str | None = None,
        filters: Sequence[ColumnElement[bool]] = (),
    ) -> Page[EntryT]:
        """Lists the entries of `parent_id`, or without it those of every parent."""
        query = self.collection_query if parent_id is None else self.parent_query
        filters = [self.model.deleted_at.is_(None), *filters]
        page = await query.fetch_page(
            connection, parameters, clock_value, filters=filters, values={"parent_id": parent_id}
        )
        return await self.build_page(connection, page)

    async def load_changes(
        self, connection: AsyncConnection, updated_since: datetime, clock_value: datetime
    ) -> Page[EntryT]:
        page = await self.collection_query.fetch_changes(connection, updated_since, clock_value)
        return await self.build_page(connection, page)

    async def build_page(self, connection: AsyncConnection, page: RowPage) -> Page[EntryT]:
        await self.prepare_rows(connection, page.rows)
        return page.build_page(self.item_type)

    async def build_items(self, connection: AsyncConnection, rows: list[RowValues]) -> list[EntryT]:
        await self.prepare_rows(connection, rows)
        return [self.item_type.model_validate(row) for row in rows]

    async def prepare_rows(self, connection: AsyncConnection, rows: list[RowValues]) -> None:
        """Adds the derived fields to `rows`, and removes the content of deleted ones."""
        await add_media_to_rows(connection, self.owner_type, rows)
        for row in rows:
            is_deleted = row["deleted_at"] is not None
            is_deletable = row["author_id"] is not None and not is_deleted
            row["deletable_until"] = row["received_at"] + DELETE_WINDOW if is_deletable else None
            if is_deleted:
                row.update(DELETED_CONTENT)

    async def create_entry(
        self, connection: AsyncConnection, author: Principal, entry: schemas.EntryInput, parent_id: str | None = None
    ) -> tuple[EntryT, bool]:
        """Returns the stored entry and whether this call created it."""
        await lock_clocks(connection, *self.write_clocks)
        rows = await fetch_rows(connection, self.select_by_id, {"id": entry.id})
        is_new = not rows
        if is_new:
            row = build_row(entry, author_id=author.user_id) | {"author_name": author.display_name}
            if self.parent_key and parent_id:
                await self.require_writable_parent(connection, parent_id)
                row[self.parent_key] = parent_id
            await self.attach_entry_media(connection, row, entry.media_ids, "body")
            rows = [row]
            await self.insert_rows(connection, rows)
        elif rows[0]["author_id"] != author.user_id or self.get_parent_id(rows[0]) != parent_id:
            raise ApiError(ErrorCode.ID_CONFLICT, f"body.id: {entry.id!r} belongs to another record.")
        return (await self.build_items(connection, rows))[0], is_new

    async def append_centre_entries(self, connection: AsyncConnection, entries: Sequence[schemas.EntryInput]) -> int:
        """Stores the entries whose id is new, and returns their number. Each names its own author and parent."""
        await lock_clocks(connection, *self.write_clocks)
        select_stored_ids = select(self.model.id).where(self.model.id.in_([entry.id for entry in entries]))
        known_ids = set(await connection.scalars(select_stored_ids))
        checked_parent_ids = set()
        rows = []
        for index, entry in enumerate(entries):
            if entry.id in known_ids:
                continue
            known_ids.add(entry.id)
            row, location = build_row(entry, author_id=None), f"body.items.{index}"
            if self.parent_key and (parent_id := row[self.parent_key]) not in checked_parent_ids:
                await self.validate_parent_field(connection, parent_id, f"{location}.{to_camel(self.parent_key)}")
                checked_parent_ids.add(parent_id)
            await self.attach_entry_media(connection, row, entry.media_ids, location)
            rows.append(row)
        if rows:
            await self.insert_rows(connection, rows)
        return len(rows)

    async def delete_entry(
        self, connection: AsyncConnection, author: Principal, entry_id: str, parent_id: str | None = None
    ) -> None:
        await lock_clocks(connection, *self.write_clocks)
        rows = await fetch_rows(connection, self.select_by_id, {"id": entry_id})
        if not rows or self.get_parent_id(rows[0]) != parent_id:
            raise ApiError(ErrorCode.NOT_FOUND, f"No {self.owner_type} has id {entry_id!r}.")
        row, now = rows[0], get_current_time()
        if row["author_id"] != author.user_id:
            raise ApiError(ErrorCode.PERMISSION_DENIED, f"Only its author can delete {self.owner_type} {entry_id!r}.")
        if row["deleted_at"] is not None:
            return
        if parent_id is not None:
            await self.require_writable_parent(connection, parent_id)
        if now > row["received_at"] + DELETE_WINDOW:
            raise ApiError(
                ErrorCode.DELETE_WINDOW_EXPIRED,
                f"The {self.owner_type} {entry_id!r} was received over {DELETE_WINDOW.total_seconds():.0f} s ago.",
            )
        [updated_at] = await advance_clock(connection, self.clock)
        await connection.execute(
            update(self.model).where(self.model.id == entry_id).values(deleted_at=now, updated_at=updated_at)
        )
        await mark_media_deleted(connection, self.owner_type, entry_id)
        if parent_id is not None:
            await self.update_parents(connection, {parent_id: -1})

    def get_parent_id(self, row: RowValues) -> str | None:
        return row[self.parent_key] if self.parent_key else None

    async def validate_parent_field(self, connection: AsyncConnection, parent_id: str, location: str) -> None:
        """As `require_writable_parent`, for an id in a batch: the error names `location`, and is never a 404."""
        try:
            await self.require_writable_parent(connection, parent_id)
        except ApiError as error:
            code = ErrorCode.VALIDATION_FAILED if error.code is ErrorCode.NOT_FOUND else error.code
            raise ApiError(code, f"{location}: {error.detail}") from error

    async def attach_entry_media(
        self, connection: AsyncConnection, row: RowValues, media_ids: Sequence[str], location: str
    ) -> None:
        await attach_media(
            connection,
            media_ids=media_ids,
            uploader_id=row["author_id"],
            owner_type=self.owner_type,
            owner_id=row["id"],
            crisis_id=row.get("crisis_id"),
            location=location,
        )

    async def insert_rows(self, connection: AsyncConnection, rows: list[RowValues]) -> None:
        for row, updated_at in zip(rows, await advance_clock(connection, self.clock, len(rows)), strict=True):
            row["updated_at"] = updated_at
        await connection.execute(insert(self.model), rows)
        if self.parent_key:
            await self.update_parents(connection, Counter(row[self.parent_key] for row in rows))


def build_row(entry: schemas.EntryInput, *, author_id: str | None) -> RowValues:
    received_at = get_current_time()
    return entry.model_dump(exclude={"media_ids"}) | {
        "author_id": author_id,
        "created_at": resolve_created_at(entry.created_at, received_at),
        "received_at": received_at,
        "deleted_at": None,
    }
