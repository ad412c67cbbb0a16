"""The crisis report: one self-contained, printable HTML file."""

import asyncio
from base64 import b64encode
from dataclasses import dataclass
from datetime import timedelta
from io import BytesIO
from itertools import groupby
from pathlib import Path

import structlog
from PIL import Image
from sqlalchemy import select

from gantry.core.database import Database
from gantry.core.pagination import RowValues, fetch_rows
from gantry.core.time import get_current_time
from gantry.crisis.models import CrisisEntry
from gantry.crisis.schemas import Crisis
from gantry.crisis.service import require_crisis
from gantry.media.attachments import add_media_to_rows
from gantry.media.schemas import MediaOwnerType, MediaVariant
from gantry.media.storage import get_media_path
from gantry.rendering import render_template
from gantry.settings import Settings

# An entry that arrived later than this after it was written shows both times.
LATE_RECEIPT_THRESHOLD = timedelta(minutes=2)
# Twice the height on the page. The report goes by mail, so it must stay small with hundreds of photos.
THUMBNAIL_SIZE_PIXELS = (480, 240)

logger = structlog.get_logger()


@dataclass(frozen=True, slots=True)
class CrisisReport:
    file_name: str
    html: str


async def build_crisis_report(database: Database, settings: Settings, crisis_id: str) -> CrisisReport:
    select_entries = (
        select(CrisisEntry)
        .where(CrisisEntry.crisis_id == crisis_id, CrisisEntry.deleted_at.is_(None))
        .order_by(CrisisEntry.created_at, CrisisEntry.id)
    )
    async with database.open_reader() as connection:
        crisis = await require_crisis(connection, crisis_id)
        entries = await fetch_rows(connection, select_entries)
        await add_media_to_rows(connection, MediaOwnerType.CRISIS_ENTRY, entries)
    return CrisisReport(
        file_name=f"crisis-report-{crisis.opened_at.astimezone(settings.time_zone):%Y-%m-%d-%H%M}.html",
        html=await asyncio.to_thread(render_report, settings, crisis, entries),
    )


def render_report(settings: Settings, crisis: Crisis, entries: list[RowValues]) -> str:
    days = groupby(entries, key=lambda entry: entry["created_at"].astimezone(settings.time_zone).date())
    return render_template(
        "crisis_report.html",
        settings,
        crisis=crisis,
        days=[(day, list(day_entries)) for day, day_entries in days],
        entry_count=len(entries),
        thumbnails=encode_thumbnails(settings.media_directory, entries),
        category_labels={category.id: category.label for category in settings.categories.crisis_categories},
        late_receipt_threshold=LATE_RECEIPT_THRESHOLD,
        generated_at=get_current_time(),
    )


def shrink_thumbnail(path: Path) -> bytes:
    content = BytesIO()
    with Image.open(path) as image:
        image.thumbnail(THUMBNAIL_SIZE_PIXELS)
        image.save(content, "JPEG")
    return content.getvalue()


def encode_thumbnails(media_directory: Path, entries: list[RowValues]) -> dict[str, str]:
    """Returns Base64 JPEGs by media id. An unreadable file is left out, and the report says so in its position."""
    thumbnails = {}
    for media in (media for entry in entries for media in entry["media"]):
        path = get_media_path(media_directory, media["storage_key"], MediaVariant.THUMBNAIL)
        try:
            thumbnails[media["id"]] = b64encode(shrink_thumbnail(path)).decode()
        except OSError as error:
            logger.error("thumbnail_unreadable", media_id=media["id"], path=str(path), error=repr(error))
    return thumbnails
