"""Idempotent creation, media attachment and deletion, written once for comments, log entries and crisis entries."""

from collections import Counter
from collections.abc import Mapping, Sequence

from pydantic.alias_generators import to_camel
from sqlalchemy import insert, select, update
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncConnection

from gantry.auth.dependencies import Principal
from gantry.config.categories import CategoryDefinition, require_category
from gantry.core.database import Database
from gantry.core.errors import ApiError, ErrorCode
from gantry.core.limits import DELETE_WINDOW
from gantry.core.pagination import RowValues
from gantry.core.sync import Clock, advance_clock, lock_clocks
from gantry.core.time import get_current_time, resolve_created_at
from gantry.entries.reader import EntryReader, EntryT
from gantry.entries.schemas import EntryInput
from gantry.media.attachments import attach_media, mark_media_deleted


class EntryStore(EntryReader[EntryT]):
    """Reads and writes one collection of entries. `require_parent` is called with the clocks locked before a write."""

    # The clocks that `update_parents` advances.
    parent_clocks: tuple[Clock, ...] = ()

    async def update_parents(self, connection: AsyncConnection, count_changes: Mapping[str, int]) -> None:
        """Receives the change in the number of entries by parent id, in the transaction that made it."""

    async def create_entry(
        self,
        database: Database,
        *,
        author: Principal,
        entry: EntryInput,
        parent_id: str | None = None,
        categories: list[CategoryDefinition] | None = None,
    ) -> tuple[EntryT, bool]:
        """Returns the entry, and whether this call created it."""
        row = build_row(entry, author_id=author.user_id) | {"author_name": author.display_name}
        if self.parent_key:
            row[self.parent_key] = parent_id
        try:
            if categories is not None:
                require_category(categories, row["category"])
            await self.insert_entry(database, row, entry.media_ids)
        except (IntegrityError, ApiError) as error:
            # A repeat gets the stored entry even if it would now be refused, as when its crisis has closed.
            async with database.open_reader() as connection:
                stored_row = await self.find_row(connection, entry.id)
            if stored_row is None:
                raise
            if stored_row["author_id"] != author.user_id or self.get_parent_id(stored_row) != parent_id:
                raise ApiError(ErrorCode.ID_CONFLICT, f"body.id: {entry.id!r} belongs to another record.") from error
            return await self.build_item(database, stored_row), False
        return await self.build_item(database, row), True

    async def append_centre_entries(self, database: Database, *, entries: Sequence[EntryInput]) -> int:
        """Stores the entries whose id is new, and returns their number. Each names its own author and parent."""
        select_stored_ids = select(self.model.id).where(self.model.id.in_([entry.id for entry in entries]))
        rows, checked_parent_ids = [], set()
        async with database.begin_transaction() as connection:
            await lock_clocks(connection, self.clock, *self.parent_clocks)
            known_ids = set(await connection.scalars(select_stored_ids))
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
        self, database: Database, *, author: Principal, entry_id: str, parent_id: str | None = None
    ) -> None:
        name = f"{self.owner_type} {entry_id!r}"
        async with database.begin_transaction() as connection:
            await lock_clocks(connection, self.clock, *self.parent_clocks)
            row, now = await self.find_row(connection, entry_id), get_current_time()
            if row is None or self.get_parent_id(row) != parent_id:
                raise ApiError(ErrorCode.NOT_FOUND, f"There is no {name}.")
            if row["author_id"] != author.user_id:
                raise ApiError(ErrorCode.PERMISSION_DENIED, f"Only its author can delete {name}.")
            if row["deleted_at"] is not None:
                return
            if parent_id is not None:
                await self.require_parent(connection, parent_id, is_writing=True)
            if now > row["received_at"] + DELETE_WINDOW:
                detail = f"The {name} was received over {DELETE_WINDOW.seconds} s ago."
                raise ApiError(ErrorCode.DELETE_WINDOW_EXPIRED, detail)
            [updated_at] = await advance_clock(connection, self.clock)
            await connection.execute(
                update(self.model).where(self.model.id == entry_id).values(deleted_at=now, updated_at=updated_at)
            )
            await mark_media_deleted(connection, self.owner_type, entry_id)
            if parent_id is not None:
                await self.update_parents(connection, {parent_id: -1})

    def get_parent_id(self, row: RowValues) -> str | None:
        return row[self.parent_key] if self.parent_key else None

    async def build_item(self, database: Database, row: RowValues) -> EntryT:
        async with database.open_reader() as connection:
            await self.prepare_rows(connection, [row])
        return self.item_type.model_validate(row)

    async def insert_entry(self, database: Database, row: RowValues, media_ids: Sequence[str]) -> None:
        # Every author waits for these clocks, so nothing that can be done outside the transaction is done inside it.
        async with database.begin_transaction() as connection:
            await lock_clocks(connection, self.clock, *self.parent_clocks)
            if parent_id := self.get_parent_id(row):
                await self.require_parent(connection, parent_id, is_writing=True)
            await self.attach_entry_media(connection, row, media_ids, "body")
            await self.insert_rows(connection, [row])

    async def validate_parent_field(self, connection: AsyncConnection, parent_id: str, location: str) -> None:
        """As `require_parent`, for an id in a batch: the error names `location`, and is never a 404."""
        try:
            await self.require_parent(connection, parent_id, is_writing=True)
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


def build_row(entry: EntryInput, *, author_id: str | None) -> RowValues:
    received_at = get_current_time()
    return entry.model_dump(exclude={"media_ids"}) | {
        "author_id": author_id,
        "created_at": resolve_created_at(entry.created_at, received_at),
        "received_at": received_at,
        "deleted_at": None,
    }
