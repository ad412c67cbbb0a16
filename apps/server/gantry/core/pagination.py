"""The two ways to read a list: newest first by `cursor`, or every change by `updatedSince`."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any

from pydantic import Field, TypeAdapter
from sqlalchemy import ColumnElement, Integer, Select, and_, bindparam, or_
from sqlalchemy.ext.asyncio import AsyncConnection

from gantry.core.errors import build_validation_error
from gantry.core.schemas import ExternalId, InputTimestamp, ItemT, Page, RequestModel
from gantry.core.time import format_timestamp

DEFAULT_PAGE_SIZE = 100
MAX_PAGE_SIZE = 500
MAX_CURSOR_LENGTH = 1024
CURSOR_ADAPTER: TypeAdapter[tuple[datetime, str]] = TypeAdapter(tuple[InputTimestamp, ExternalId])

RowValues = dict[str, Any]


class ListParameters(RequestModel):
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)
    cursor: str | None = Field(
        default=None, max_length=MAX_CURSOR_LENGTH, description="The previous page's `nextCursor`."
    )
    updated_since: InputTimestamp | None = Field(
        default=None,
        description="A previous `syncedUntil`. Returns every later change, oldest first, whatever the filters.",
    )


@dataclass(frozen=True, slots=True)
class RowPage:
    rows: list[RowValues]
    has_more: bool
    next_cursor: str | None
    synced_until: datetime

    def build_page(self, item_type: type[ItemT]) -> Page[ItemT]:
        """Validates the rows as `item_type`, whose field names are the rows' keys."""
        page_type: type[Page[ItemT]] = Page[item_type]  # type: ignore[valid-type]
        return page_type.model_validate(
            {
                "items": self.rows,
                "has_more": self.has_more,
                "next_cursor": self.next_cursor,
                "synced_until": self.synced_until,
            }
        )


def encode_cursor(sort_value: datetime, row_id: str) -> str:
    return urlsafe_b64encode(f"{format_timestamp(sort_value)} {row_id}".encode()).decode()


def decode_cursor(cursor: str) -> tuple[datetime, str]:
    try:
        return CURSOR_ADAPTER.validate_python(urlsafe_b64decode(cursor).decode().split(" ", 1))
    except ValueError as error:
        raise build_validation_error("query.cursor", cursor, "expected a page's nextCursor") from error


async def fetch_rows(
    connection: AsyncConnection, statement: Select[Any], values: RowValues | None = None
) -> list[RowValues]:
    """Returns plain dictionaries, which Pydantic validates several times faster than SQLAlchemy's rows."""
    result = await connection.execute(statement, values)
    keys = tuple(result.keys())
    return [dict(zip(keys, row, strict=True)) for row in result.all()]


class ListQuery:
    """The statements of one list, built once. `statement` must select `id`, `updated_at` and `sort_key`.

    A condition that always applies, such as the parent of a comment thread, belongs in `statement`, with a
    `bindparam` whose value each call passes in `values`.
    """

    def __init__(self, statement: Select[Any], *, sort_key: str = "updated_at") -> None:
        columns = statement.selected_columns
        sort_column = columns[sort_key]
        limited = statement.limit(bindparam("row_limit", type_=Integer))
        self.sort_key = sort_key
        self.newest_statement = limited.order_by(sort_column.desc(), columns.id.desc())
        self.changes_statement = limited.where(
            columns.updated_at > bindparam("updated_since"), columns.updated_at <= bindparam("clock_value")
        ).order_by(columns.updated_at)
        self.cursor_condition = or_(
            sort_column < bindparam("cursor_value"),
            and_(sort_column == bindparam("cursor_value"), columns.id < bindparam("cursor_id")),
        )

    async def fetch_page(
        self,
        connection: AsyncConnection,
        parameters: ListParameters,
        clock_value: datetime,
        *,
        filters: Sequence[ColumnElement[bool]] = (),
        values: RowValues | None = None,
    ) -> RowPage:
        """`clock_value` must have been read before this call. `filters` do not apply with `updatedSince`."""
        if parameters.updated_since is not None:
            return await self.fetch_changes(
                connection, parameters.updated_since, clock_value, limit=parameters.limit, values=values
            )
        bound_values = {**(values or {}), "row_limit": parameters.limit + 1}
        if parameters.cursor is not None:
            bound_values["cursor_value"], bound_values["cursor_id"] = decode_cursor(parameters.cursor)
            filters = [*filters, self.cursor_condition]
        statement = self.newest_statement.where(*filters) if filters else self.newest_statement
        rows = await fetch_rows(connection, statement, bound_values)
        has_more, rows = len(rows) > parameters.limit, rows[: parameters.limit]
        next_cursor = encode_cursor(rows[-1][self.sort_key], rows[-1]["id"]) if has_more else None
        return RowPage(rows, has_more, next_cursor, clock_value)

    async def fetch_changes(
        self,
        connection: AsyncConnection,
        updated_since: datetime,
        clock_value: datetime,
        *,
        limit: int = MAX_PAGE_SIZE,
        values: RowValues | None = None,
    ) -> RowPage:
        """Returns the rows with `updated_since < updated_at <= clock_value`, oldest first."""
        if updated_since >= clock_value:
            return RowPage([], False, None, clock_value)
        bounds = {"updated_since": updated_since, "clock_value": clock_value, "row_limit": limit + 1}
        rows = await fetch_rows(connection, self.changes_statement, {**(values or {}), **bounds})
        has_more, rows = len(rows) > limit, rows[:limit]
        return RowPage(rows, has_more, None, rows[-1]["updated_at"] if has_more else clock_value)
