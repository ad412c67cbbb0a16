from datetime import timedelta

import pytest
from sqlalchemy import func, select

from gantry.core.time import get_current_time
from gantry.media.models import Media
from gantry.media.tasks import purge_unattached_media
from tests.support.factories import report_event, upload_photo


@pytest.fixture
def purge_after(database, media_directory, time_machine):
    async def purge_and_count(*, days):
        """Returns the numbers of rows and of files that remain."""
        time_machine.move_to(get_current_time() + timedelta(days=days))
        await purge_unattached_media(database, media_directory)
        async with database.open_reader() as connection:
            row_count = await connection.scalar(select(func.count(Media.id)))
        return row_count, sum(path.is_file() for path in media_directory.rglob("*"))

    return purge_and_count


async def test_unattached_media_is_removed_after_7_days(agent, purge_after):
    await upload_photo(agent)

    assert await purge_after(days=7.1) == (0, 0)


async def test_unattached_media_is_kept_for_7_days(agent, purge_after):
    await upload_photo(agent)

    assert await purge_after(days=6.9) == (1, 2)


async def test_attached_media_is_kept(agent, purge_after):
    await report_event(agent, mediaIds=[await upload_photo(agent)])

    assert await purge_after(days=400) == (1, 2)
