from datetime import timedelta
from pathlib import Path

from sqlalchemy import delete, select

from gantry.core.database import Database
from gantry.core.time import get_current_time
from gantry.media.models import Media
from gantry.media.storage import delete_media_files

UNATTACHED_MEDIA_RETENTION = timedelta(days=7)


async def purge_unattached_media(database: Database, media_directory: Path) -> None:
    """Removes uploads that no record has attached. A phone that still needs one uploads it again."""
    is_abandoned = Media.owner_type.is_(None) & (Media.created_at < get_current_time() - UNATTACHED_MEDIA_RETENTION)
    async with database.open_reader() as connection:
        candidates = (await connection.execute(select(Media.id, Media.storage_key).where(is_abandoned))).all()
    for media_id, storage_key in candidates:
        # The condition is repeated, and the row goes before its files, because a record may attach it meanwhile.
        async with database.begin_transaction() as connection:
            result = await connection.execute(delete(Media).where(Media.id == media_id, is_abandoned))
        if result.rowcount:
            delete_media_files(media_directory, storage_key)
