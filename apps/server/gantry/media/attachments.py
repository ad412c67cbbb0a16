"""The link between media and the events, comments and entries that own them."""

from collections import defaultdict
from collections.abc import Sequence

from sqlalchemy import bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from gantry.core.errors import ApiError, ErrorCode
from gantry.core.pagination import RowValues, fetch_rows
from gantry.core.time import get_current_time
from gantry.media.models import Media
from gantry.media.schemas import MediaOwnerType

READ_ATTACHED_MEDIA = (
    select(
        Media.id,
        Media.owner_id,
        Media.kind,
        Media.storage_key,
        Media.size_bytes,
        Media.duration_sec,
        Media.width,
        Media.height,
    )
    .where(
        Media.owner_type == bindparam("owner_type"),
        Media.owner_id.in_(bindparam("owner_ids", expanding=True)),
        Media.deleted_at.is_(None),
    )
    .order_by(Media.position)
)


async def attach_media(
    connection: AsyncConnection,
    *,
    media_ids: Sequence[str],
    uploader_id: str | None,
    owner_type: MediaOwnerType,
    owner_id: str,
    crisis_id: str | None = None,
    location: str = "body",
) -> None:
    """Attaches unattached uploads of `uploader_id` (None for the centre), or raises `media_missing` at `location`."""
    # Rows are locked in id order, so that two records that name the same media cannot deadlock.
    for media_id in sorted(media_ids):
        position = media_ids.index(media_id)
        result = await connection.execute(
            update(Media)
            .where(Media.id == media_id, Media.uploader_id == uploader_id, Media.owner_type.is_(None))
            .values(owner_type=owner_type, owner_id=owner_id, position=position, crisis_id=crisis_id)
        )
        if result.rowcount == 0:
            raise ApiError(
                ErrorCode.MEDIA_MISSING,
                f"{location}.mediaIds.{position}: {media_id!r} is not an unattached upload of this author.",
            )


async def add_media_to_rows(connection: AsyncConnection, owner_type: MediaOwnerType, rows: list[RowValues]) -> None:
    """Sets each row's `media` to the items attached to its `id`, in their author's order, with one query."""
    if not rows:
        return
    values = {"owner_type": owner_type, "owner_ids": [row["id"] for row in rows]}
    media_by_owner_id = defaultdict(list)
    for media in await fetch_rows(connection, READ_ATTACHED_MEDIA, values):
        media_by_owner_id[media["owner_id"]].append(media)
    for row in rows:
        row["media"] = media_by_owner_id[row["id"]]


async def mark_media_deleted(connection: AsyncConnection, owner_type: MediaOwnerType, owner_id: str) -> None:
    await connection.execute(
        update(Media)
        .where(Media.owner_type == owner_type, Media.owner_id == owner_id)
        .values(deleted_at=get_current_time())
    )
