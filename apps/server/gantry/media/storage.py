"""The files in the media directory. Every function that touches the disk blocks."""

import os
import shutil
import uuid
from collections.abc import Mapping
from contextlib import suppress
from pathlib import Path
from typing import BinaryIO

from gantry.media.schemas import MediaKind, MediaVariant

SUFFIX_BY_KIND = {MediaKind.PHOTO: ".jpg", MediaKind.VIDEO: ".mp4"}
THUMBNAIL_SUFFIX = ".thumbnail.jpg"
COPY_BUFFER_BYTES = 1024 * 1024


def create_storage_key(kind: MediaKind) -> str:
    """The key is random, so no client's text reaches a path and overlapping uploads of one id share no file."""
    name = uuid.uuid4().hex
    return f"{name[:2]}/{name}{SUFFIX_BY_KIND[kind]}"


def get_media_path(media_directory: Path, storage_key: str, variant: MediaVariant) -> Path:
    path = media_directory / storage_key
    return path.with_suffix(THUMBNAIL_SUFFIX) if variant is MediaVariant.THUMBNAIL else path


def write_file(path: Path, source: BinaryIO) -> None:
    source.seek(0)
    with path.open("xb") as destination:
        shutil.copyfileobj(source, destination, COPY_BUFFER_BYTES)
        destination.flush()
        os.fsync(destination.fileno())


def flush_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def write_media_files(media_directory: Path, storage_key: str, sources: Mapping[MediaVariant, BinaryIO]) -> None:
    """Returns once the files and their directory entries are on disk. Leaves no partial file."""
    directory = (media_directory / storage_key).parent
    try:
        directory.mkdir(exist_ok=True)
        for variant, source in sources.items():
            write_file(get_media_path(media_directory, storage_key, variant), source)
        flush_directory(directory)
        flush_directory(media_directory)
    except OSError:
        with suppress(OSError):
            delete_media_files(media_directory, storage_key)
        raise


def delete_media_files(media_directory: Path, storage_key: str) -> None:
    for variant in MediaVariant:
        get_media_path(media_directory, storage_key, variant).unlink(missing_ok=True)
